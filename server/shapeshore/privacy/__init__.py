"""Data exports, and the deletion of accounts and classes."""
