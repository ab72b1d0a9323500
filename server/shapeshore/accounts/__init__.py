"""Users, sign-up, login and sessions."""
