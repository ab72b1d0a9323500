"""The Shapeshore API server."""

from shapeshore.app import create_app

__all__ = ["create_app"]
