"""The comments that need no typing. The app offers the same ids."""

PRESET_BODIES = {
    "great_colours": "Great colours!",
    "clever_idea": "Clever idea!",
    "love_it": "I love it!",
    "great_detail": "So much detail!",
    "how_made": "How did you make that?",
    "want_print": "I want to print this!",
}
