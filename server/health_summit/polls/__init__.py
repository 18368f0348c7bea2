"""Live polls: editing, voting and results."""
