"""Shared designs: lists, detail, remixes and maker profiles."""
