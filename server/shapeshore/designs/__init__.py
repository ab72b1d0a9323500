"""Designs and their synchronisation between devices."""
