from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint("classes", __name__, description="Classes, join codes and members.")
