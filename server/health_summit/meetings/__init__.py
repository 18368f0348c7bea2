"""Private meetings between two participants."""
