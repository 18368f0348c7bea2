"""Signals through which other features react to account changes, in the same transaction."""

from blinker import Namespace

# Sent with the `User` as sender, before the profile is erased.
user_deleting = Namespace().signal("user_deleting")

# Sent with the `User` as sender, after `share_email_with_exhibitors` has changed.
email_sharing_changed = Namespace().signal("email_sharing_changed")
