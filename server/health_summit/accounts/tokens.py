"""Issues and revokes access tokens."""

from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, delete

from health_summit.accounts.models import AccessToken, SignInCode, User
from health_summit.errors import UnauthorizedError
from health_summit.extensions import db
from health_summit.realtime.emit import emit_after_commit, get_token_room
from health_summit.realtime.managers import REVOKED_EVENT


def issue_token(user: User) -> str:
    token = AccessToken(id=uuid4(), user_id=user.id)
    db.session.add(token)
    return str(create_access_token(str(user.id), additional_claims={"jti": str(token.id)}))


def decode_token_id(encoded_token: str) -> UUID:
    """Verify the signature and expiry of `encoded_token`, and return its `jti` claim."""
    try:
        return UUID(decode_token(encoded_token)["jti"])
    except (PyJWTError, JWTExtendedException, UnicodeError):
        raise UnauthorizedError("invalid_token", "The token is missing or invalid.") from None


def revoke_token(token_id: UUID) -> None:
    delete_tokens(AccessToken.id == token_id)


def revoke_user_access(user: User) -> None:
    """Revoke every token and unused sign-in code of `user`."""
    delete_tokens(AccessToken.user_id == user.id)
    db.session.execute(delete(SignInCode).where(SignInCode.user_id == user.id))


def delete_tokens(condition: ColumnElement[bool]) -> None:
    """Delete the tokens that match `condition`, and disconnect their sockets."""
    token_ids = db.session.scalars(delete(AccessToken).where(condition).returning(AccessToken.id))
    emit_after_commit(REVOKED_EVENT, {}, *map(get_token_room, token_ids))
