"""Runs, leaderboards and ratings."""
