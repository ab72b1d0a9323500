"""Maze drafts, publishing and lists."""
