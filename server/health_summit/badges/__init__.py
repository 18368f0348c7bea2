"""Printable badges."""
