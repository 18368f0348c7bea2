"""The Health Summit server."""
