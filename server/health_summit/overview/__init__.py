"""The counts on the organizer's overview."""
