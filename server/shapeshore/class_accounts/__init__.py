"""Joining a class and signing in with pictures."""
