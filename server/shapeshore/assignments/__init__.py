"""Assignments, feedback and lesson plans."""
