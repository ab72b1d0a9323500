from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint("maze_challenges", __name__, description="Mazes sent to friends.")
