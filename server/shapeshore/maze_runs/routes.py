from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint("maze_runs", __name__, description="Runs, leaderboards and ratings.")
