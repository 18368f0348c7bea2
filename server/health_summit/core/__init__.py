"""Infrastructure that every feature package shares."""
