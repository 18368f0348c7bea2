from concurrent.futures import Future
from unittest.mock import Mock
from uuid import uuid4

from health_summit.accounts.tokens import decode_token_id
from health_summit.realtime import token_lookup
from health_summit.realtime.token_lookup import TokenLookup, resolve_lookups


def test_each_lookup_of_a_batch_gets_its_own_owner(app, client, organizer_client):
    token_ids = [decode_token_id(client.token), uuid4(), decode_token_id(organizer_client.token)]
    lookups = [TokenLookup(app, token_id, Future()) for token_id in token_ids]

    resolve_lookups(lookups)

    owner_ids = [lookup.owner_id.result(timeout=0) for lookup in lookups]
    assert owner_ids == [client.user.id, None, organizer_client.user.id]


def test_failed_query_fails_every_lookup_of_the_batch(app, monkeypatch):
    error = ConnectionError()
    monkeypatch.setattr(token_lookup, "execute_statement", Mock(side_effect=error))
    lookups = [TokenLookup(app, uuid4(), Future()) for _ in range(2)]

    resolve_lookups(lookups)

    assert [lookup.owner_id.exception(timeout=0) for lookup in lookups] == [error, error]
