"""The inbox, reminders and announcements."""
