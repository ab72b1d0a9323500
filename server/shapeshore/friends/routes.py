from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint("friends", __name__, description="Friend requests and lists.")
