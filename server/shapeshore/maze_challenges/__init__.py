"""Mazes sent to friends."""
