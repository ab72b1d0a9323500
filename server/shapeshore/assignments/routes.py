from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint(
    "assignments", __name__, description="Assignments, feedback and lesson plans."
)
