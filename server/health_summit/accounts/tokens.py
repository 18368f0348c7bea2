"""Issues and revokes access tokens."""

import time
from functools import lru_cache
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, bindparam, delete

from health_summit.accounts.models import AccessToken, SignInCode, User
from health_summit.core.queries import execute_statement
from health_summit.errors import UnauthorizedError
from health_summit.extensions import db
from health_summit.realtime.emit import emit_after_commit, get_token_room
from health_summit.realtime.managers import REVOKED_EVENT

MAX_CACHED_TOKEN_COUNT = 20_000

DELETE_CODES = delete(SignInCode).filter_by(user_id=bindparam("user_id"))


def issue_token(user: User) -> str:
    token = AccessToken(id=uuid4(), user_id=user.id)
    db.session.add(token)
    return str(create_access_token(str(user.id), additional_claims={"jti": str(token.id)}))


def decode_token_id(encoded_token: str) -> UUID:
    """Verify the signature and expiry of `encoded_token`, and return its `jti` claim."""
    token_id, expiry_timestamp = read_verified_claims(encoded_token)
    if expiry_timestamp <= time.time():
        raise UnauthorizedError("invalid_token", "The token has expired.")
    return token_id


@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def read_verified_claims(encoded_token: str) -> tuple[UUID, int]:
    """Return the `jti` and `exp` claims. Revocation is checked in the database, never here."""
    try:
        claims = decode_token(encoded_token)
    except (PyJWTError, JWTExtendedException, UnicodeError):
        raise UnauthorizedError("invalid_token", "The token is missing or invalid.") from None
    return UUID(claims["jti"]), claims["exp"]


def revoke_token(token_id: UUID) -> None:
    delete_tokens(AccessToken.id == token_id)


def revoke_user_access(user: User) -> None:
    """Revoke every token and unused sign-in code of `user`."""
    delete_tokens(AccessToken.user_id == user.id)
    delete_sign_in_codes(user)


def delete_sign_in_codes(user: User) -> None:
    execute_statement(DELETE_CODES, user_id=user.id)


def delete_tokens(condition: ColumnElement[bool]) -> None:
    """Delete the tokens that match `condition`, and disconnect their sockets."""
    token_ids = db.session.scalars(delete(AccessToken).where(condition).returning(AccessToken.id))
    emit_after_commit(REVOKED_EVENT, {}, *map(get_token_room, token_ids))
