"""Imports of participant lists and programmes: preview first, then one transaction."""
