"""The General channel, direct messages, blocks and moderation."""
