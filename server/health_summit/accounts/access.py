"""Authentication and route-level authorization. Access is denied by default."""

from collections.abc import Callable, Mapping
from typing import Any, TypeVar, cast
from uuid import UUID

from flask import current_app, g, request
from sqlalchemy import ColumnElement, Executable, bindparam, null, select

from health_summit.accounts.models import IS_ACTIVE_USER, AccessToken, User
from health_summit.accounts.tokens import decode_token_id
from health_summit.core.transaction import fetch_without_session, use_autocommit
from health_summit.errors import ForbiddenError, UnauthorizedError
from health_summit.extensions import db

ViewT = TypeVar("ViewT", bound=Callable[..., object])

ORGANIZER_PATH_PREFIX = "/organizer/"
TOKEN_OWNER_IDS_QUERY = select(User.id).join(AccessToken).where(IS_ACTIVE_USER)
TOKEN_OWNER_ID_QUERY = TOKEN_OWNER_IDS_QUERY.where(AccessToken.id == bindparam("token_id"))
TOKEN_OWNER_QUERY = TOKEN_OWNER_ID_QUERY.with_only_columns(User)


class RevokedTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "The token has been revoked.")


def allow_public_access(view: ViewT) -> ViewT:
    """Exempt `view` from authentication. Apply it directly below the route decorator."""
    view.is_public = True  # type: ignore[attr-defined]
    return view


def prefetch_value(expression: ColumnElement[Any]) -> Callable[[ViewT], ViewT]:
    """Select `expression` with the token check, so that a view can answer after one query.

    `expression` may use `User` and bind the view's arguments. The view reads the result with
    `get_prefetched_value`; the user is loaded only on demand. A view that writes runs in
    autocommit. Apply it below the route decorator.
    """

    def mark_view(view: ViewT) -> ViewT:
        view.prefetch_query = TOKEN_OWNER_ID_QUERY.add_columns(expression)  # type: ignore[attr-defined]
        return view

    return mark_view


# For a view that needs only `get_current_user_id`, and writes with a single statement.
run_in_autocommit = prefetch_value(null())


def authorize_request() -> None:
    """Require a token on every non-public route, and the organizer role under /organizer/."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    view = current_app.view_functions[request.endpoint]
    if getattr(view, "is_public", False):
        return
    token_id = decode_token_id(request.headers.get("Authorization", "").removeprefix("Bearer "))
    g.current_token_id = token_id
    if hasattr(view, "prefetch_query"):
        run_prefetch_query(view.prefetch_query, {"token_id": token_id, **(request.view_args or {})})
    else:
        if request.method == "GET":
            use_autocommit()
        authenticate_token(token_id)
    if request.path.startswith(ORGANIZER_PATH_PREFIX) and not get_current_user().is_organizer:
        raise ForbiddenError("organizer_only", "This route requires the organizer role.")


def run_prefetch_query(query: Executable, parameters: Mapping[str, Any]) -> None:
    if request.method == "GET":
        row = fetch_without_session(query, parameters)
    else:
        # The session keeps its connection, so a write does not queue behind later requests.
        use_autocommit()
        row = db.session.connection().execute(query, parameters).first()
    if row is None:
        raise RevokedTokenError
    g.current_user_id, g.prefetched_value = row


def authenticate_token(token_id: UUID) -> User:
    """Load the owner of `token_id` from the database and make it the current user."""
    user = db.session.scalar(TOKEN_OWNER_QUERY, {"token_id": token_id})
    if user is None:
        raise RevokedTokenError
    g.current_user = user
    return user


def get_current_user() -> User:
    return cast(User, g.get("current_user") or authenticate_token(get_current_token_id()))


def get_current_user_id() -> UUID:
    return cast(UUID, g.get("current_user_id") or get_current_user().id)


def get_prefetched_value() -> Any:
    return g.prefetched_value


def get_current_token_id() -> UUID:
    return cast(UUID, g.current_token_id)
