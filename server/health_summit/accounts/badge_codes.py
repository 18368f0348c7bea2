"""Badge codes."""

import secrets

# Without the look-alike characters 0, O, 1, I and L.
BADGE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
BADGE_CODE_LENGTH = 10


def generate_badge_code() -> str:
    return "".join(secrets.choice(BADGE_CODE_ALPHABET) for _ in range(BADGE_CODE_LENGTH))
