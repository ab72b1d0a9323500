"""The designs that ship with the server, so that a new gallery is not empty."""
