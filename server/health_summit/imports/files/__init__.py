"""Turns an uploaded file into a table of rows."""
