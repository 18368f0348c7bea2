"""Exhibitors and their stands."""
