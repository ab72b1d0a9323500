from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint("insights", __name__, description="Class analytics and exports.")
