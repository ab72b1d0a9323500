"""Reports of designs and comments."""
