import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.support.clients import ApiClient, SocketClient, get_error
from tests.support.database import record_queries
from tests.support.factories import ExhibitorFactory, UserFactory

PUBLIC_ROUTES = {
    "GET /health",
    "GET /event",
    "GET /media/<uuid:media_id>",
    "POST /auth/request",
    "POST /auth/verify",
    "POST /auth/passkey/options",
    "POST /auth/passkey/verify",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
}


def list_routes(app):
    """Yield `(route, method, path)` for every route, with sample values in `path`."""
    for rule in app.url_map.iter_rules():
        path = re.sub(r"<[^>]+>", "1", re.sub(r"<uuid:\w+>", str(uuid4()), rule.rule))
        for method in rule.methods - {"HEAD", "OPTIONS"}:
            yield f"{method} {rule.rule}", method, path


def test_only_listed_routes_are_public(app, anonymous_client):
    public_routes = {
        route
        for route, method, path in list_routes(app)
        if anonymous_client.send_request(method, path).status_code != 401
    }

    assert public_routes == PUBLIC_ROUTES


@pytest.mark.parametrize("role", ["attendee", "speaker", "exhibitor"])
def test_every_organizer_route_refuses_other_roles(app, role):
    client = ApiClient(UserFactory(role=role, exhibitor_id=ExhibitorFactory().id))

    unguarded_routes = [
        route
        for route, method, path in list_routes(app)
        if path.startswith("/organizer")
        and get_error(client.send_request(method, path)) != (403, "organizer_only")
    ]

    assert unguarded_routes == []


def test_suspended_user_token_is_refused(clock):
    client = ApiClient(UserFactory(suspended_at=clock.now))

    assert get_error(client.get("/me")) == (401, "invalid_token")


@pytest.mark.parametrize("auth", [None, {}, {"token": 7}, {"token": "a.b.c"}, {"token": "\ud800"}])
def test_socket_without_a_valid_token_is_refused(app, auth):
    assert not SocketClient(app, auth).is_connected()


@pytest.mark.parametrize("path", ["/me", "/sessions"])
def test_revocation_applies_to_a_token_that_was_already_verified(client, path):
    assert client.get(path).status_code == 200

    client.post("/auth/sign-out")

    assert get_error(client.get(path)) == (401, "invalid_token")


def test_expiry_applies_to_a_token_that_was_already_verified(client):
    assert client.get("/me").status_code == 200

    with time_machine.travel(datetime.now(UTC) + timedelta(days=366)):
        assert get_error(client.get("/me")) == (401, "invalid_token")


def test_suspended_user_cannot_read_a_cached_list(client, clock):
    client.get("/sessions")

    suspended_client = ApiClient(UserFactory(suspended_at=clock.now))

    assert get_error(suspended_client.get("/sessions")) == (401, "invalid_token")


@pytest.mark.parametrize("path", ["/sessions", "/exhibitors", "/directory"])
def test_cached_list_takes_one_query(client, path):
    client.get(path)

    with record_queries() as statements:
        client.get(path)

    assert len(statements) == 1
