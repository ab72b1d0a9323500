"""HTTP conventions shared by every feature: blueprints, schemas and error responses."""
