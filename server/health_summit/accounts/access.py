"""Authentication and route-level authorization. Access is denied by default."""

from collections.abc import Callable
from typing import TypeVar, cast
from uuid import UUID

from flask import current_app, g, request
from sqlalchemy import bindparam, select

from health_summit.accounts.models import AccessToken, User
from health_summit.accounts.tokens import decode_token_id
from health_summit.errors import ForbiddenError, UnauthorizedError
from health_summit.extensions import db

ViewT = TypeVar("ViewT", bound=Callable[..., object])

ORGANIZER_PATH_PREFIX = "/organizer/"
USER_BY_TOKEN_QUERY = select(User).join(AccessToken).where(AccessToken.id == bindparam("token_id"))


def allow_public_access(view: ViewT) -> ViewT:
    """Exempt `view` from authentication. Apply it directly below the route decorator."""
    view.is_public = True  # type: ignore[attr-defined]
    return view


def authorize_request() -> None:
    """Require a token on every non-public route, and the organizer role under /organizer/."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if getattr(current_app.view_functions[request.endpoint], "is_public", False):
        return
    encoded_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    user = authenticate_token(decode_token_id(encoded_token))
    if request.path.startswith(ORGANIZER_PATH_PREFIX) and not user.is_organizer:
        raise ForbiddenError("organizer_only", "This route requires the organizer role.")


def authenticate_token(token_id: UUID) -> User:
    """Load the owner of `token_id` from the database and make it the current user."""
    user = db.session.scalar(USER_BY_TOKEN_QUERY, {"token_id": token_id})
    if user is None or not user.is_active:
        raise UnauthorizedError("invalid_token", "The token has been revoked.")
    g.current_user = user
    g.current_token_id = token_id
    return user


def get_current_user() -> User:
    return cast(User, g.current_user)


def get_current_token_id() -> UUID:
    return cast(UUID, g.current_token_id)
