"""The report queue, decisions, featuring and moderator accounts."""
