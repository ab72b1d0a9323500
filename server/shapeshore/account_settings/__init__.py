"""Changes to a name or to credentials, and the operator's contact address."""
