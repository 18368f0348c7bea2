"""The directory, profiles and suggested matches."""
