"""The character that represents a user."""
