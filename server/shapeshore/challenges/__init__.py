"""The challenge library, the daily schedule and submissions."""
