"""Badges, and the per-user metrics that earn them."""
