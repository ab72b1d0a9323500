"""The offline sync rules that designs and mazes share."""
