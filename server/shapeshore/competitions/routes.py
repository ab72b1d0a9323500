from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint("competitions", __name__, description="Monthly competitions.")
