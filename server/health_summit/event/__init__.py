"""Event details and categories."""
