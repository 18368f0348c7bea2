"""Development tooling. The server package never imports it."""
