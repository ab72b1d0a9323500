"""Password reset by emailed code."""
