"""Suspended accounts. `admin.accounts` suspends them, and sessions and the policy enforce it."""
