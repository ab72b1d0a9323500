"""Class analytics and exports."""
