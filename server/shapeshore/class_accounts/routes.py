from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint(
    "class_accounts", __name__, description="Joining a class and signing in with pictures."
)
