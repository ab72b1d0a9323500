from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint(
    "dashboard", __name__, description="The teacher's student table and student pages."
)
