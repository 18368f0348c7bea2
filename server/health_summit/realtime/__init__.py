"""The Socket.IO transport: authentication, rooms and event delivery."""
