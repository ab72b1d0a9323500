"""The policy that decides what a user may see."""
