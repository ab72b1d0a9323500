"""Refuses profanity and contact details in text that other people read."""

from shapeshore.text_filter.service import check_display_name, check_text_fields, is_text_allowed

__all__ = ["check_display_name", "check_text_fields", "is_text_allowed"]
