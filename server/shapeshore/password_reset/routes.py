from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint("password_reset", __name__, description="Password reset by emailed code.")
