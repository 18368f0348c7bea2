"""The day plan as an iCalendar file."""
