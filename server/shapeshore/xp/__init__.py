"""The XP ledger and the level curve."""
