"""Monthly competitions."""
