"""Session Q&A: questions, upvotes and moderation."""
