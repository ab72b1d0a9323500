"""Device tokens, and who may receive push notifications."""
