"""Deletes accounts. Other features erase their data through the `user_deleting` signal."""
