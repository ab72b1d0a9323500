from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint("mazes", __name__, description="Maze drafts, publishing and lists.")
