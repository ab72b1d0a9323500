"""Blocks between users."""
