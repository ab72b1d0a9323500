"""The teacher's student table and student pages."""
