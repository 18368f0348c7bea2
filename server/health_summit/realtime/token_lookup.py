"""Authenticates connecting sockets. One query covers all that connect at the same time."""

from concurrent.futures import Future
from typing import NamedTuple
from uuid import UUID

from flask import Flask, current_app

from health_summit.accounts.access import TOKEN_OWNER_IDS_QUERY, RevokedTokenError
from health_summit.accounts.models import AccessToken
from health_summit.core.queries import bind_any_id, execute_statement
from health_summit.core.transaction import use_autocommit
from health_summit.realtime.batching import Batcher

LOOKUP_INTERVAL_SECONDS = 0.05
LOOKUP_QUERY = TOKEN_OWNER_IDS_QUERY.add_columns(AccessToken.id).where(
    AccessToken.id == bind_any_id("token_ids")
)


class TokenLookup(NamedTuple):
    app: Flask
    token_id: UUID
    owner_id: Future[UUID | None]


def resolve_lookups(lookups: list[TokenLookup]) -> None:
    token_ids = [lookup.token_id for lookup in lookups]
    try:
        with lookups[0].app.app_context():
            use_autocommit()
            rows = execute_statement(LOOKUP_QUERY, token_ids=token_ids)
            owner_ids = {token_id: owner_id for owner_id, token_id in rows}
    except Exception as error:
        for lookup in lookups:
            lookup.owner_id.set_exception(error)
    else:
        for lookup in lookups:
            lookup.owner_id.set_result(owner_ids.get(lookup.token_id))


lookup_batcher = Batcher(resolve_lookups, LOOKUP_INTERVAL_SECONDS)


def get_token_owner_id(token_id: UUID) -> UUID:
    """Return the id of the active user who owns `token_id`, or raise `RevokedTokenError`."""
    app = current_app._get_current_object()  # type: ignore[attr-defined]
    lookup = TokenLookup(app, token_id, Future())
    lookup_batcher.add_items(lookup)
    owner_id = lookup.owner_id.result()
    if owner_id is None:
        raise RevokedTokenError
    return owner_id
