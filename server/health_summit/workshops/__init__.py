"""Workshop seats and waitlists."""
