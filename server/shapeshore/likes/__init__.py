"""Likes on shared designs."""
