"""Reports of designs, comments and mazes."""
