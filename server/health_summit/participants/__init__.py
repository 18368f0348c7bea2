"""The registration desk: the organizer's view of the participant list."""
