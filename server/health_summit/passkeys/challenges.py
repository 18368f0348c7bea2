"""Single-use WebAuthn challenges.

A challenge is signed instead of stored, so that an anonymous request writes nothing.
"""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from health_summit.core.clock import get_now
from health_summit.core.hashing import compute_keyed_hash
from health_summit.errors import ApiError
from health_summit.extensions import db
from health_summit.passkeys.models import RedeemedChallenge

CHALLENGE_LIFETIME = timedelta(minutes=5)


def create_challenge(scope: str) -> bytes:
    """Return a challenge that `redeem_challenge` accepts once, for the same `scope`."""
    expiry_timestamp = int((get_now() + CHALLENGE_LIFETIME).timestamp())
    return sign_payload(f"{secrets.token_hex(16)}.{expiry_timestamp}", scope)


def redeem_challenge(challenge: bytes, scope: str) -> None:
    """Record the use of `challenge`. Raise if it is forged, expired or already used."""
    error = ApiError("challenge_invalid", "The challenge is unknown, expired or already used.")
    payload = challenge.decode(errors="replace").rpartition(".")[0]
    if not hmac.compare_digest(challenge, sign_payload(payload, scope)):
        raise error
    nonce, expiry_timestamp = payload.split(".")
    expires_at = datetime.fromtimestamp(int(expiry_timestamp), UTC)
    if expires_at <= get_now():
        raise error
    inserted_nonce = db.session.scalar(
        insert(RedeemedChallenge)
        .values(nonce=nonce, expires_at=expires_at)
        .on_conflict_do_nothing()
        .returning(RedeemedChallenge.nonce)
    )
    if inserted_nonce is None:
        raise error


def sign_payload(payload: str, scope: str) -> bytes:
    return f"{payload}.{compute_keyed_hash(f'challenge:{scope}:{payload}')}".encode()
