"""The log of moderator and teacher actions."""
