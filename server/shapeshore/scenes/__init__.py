"""Scene file validation. This package uses neither Flask nor the database."""
