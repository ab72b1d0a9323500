from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint("heroes", __name__, description="The character that represents a user.")
