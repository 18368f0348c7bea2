"""Records the graphics that participants save or share."""
