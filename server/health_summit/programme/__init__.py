"""Sessions, speakers and personal schedules."""
