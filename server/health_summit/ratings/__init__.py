"""Session ratings, and their summaries for speakers and organizers."""
