"""Comments on shared designs."""
