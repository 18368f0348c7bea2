from functools import partial

import pytest
from webauthn.helpers import bytes_to_base64url

from health_summit.accounts.signals import user_deleting
from health_summit.passkeys.ceremonies import MAX_PASSKEY_COUNT
from health_summit.passkeys.models import Passkey
from tests.passkeys.authenticator import Authenticator
from tests.support.clients import ApiClient, get_error
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import UserFactory


def request_options(client):
    return client.post("/me/passkeys/options").json["options"]


@pytest.mark.usefixtures("authenticator")
def test_registered_passkey_is_listed_with_its_provider(client):
    (passkey,) = client.get("/me/passkeys").json

    assert (passkey["providerName"], passkey["lastUsedAt"]) == ("Apple Passwords", None)


@pytest.mark.usefixtures("authenticator")
def test_another_users_passkey_is_not_listed():
    assert ApiClient(UserFactory()).get("/me/passkeys").json == []


def test_options_exclude_registered_credentials(client, authenticator):
    (excluded,) = request_options(client)["excludeCredentials"]

    assert excluded["id"] == bytes_to_base64url(authenticator.credential_id)


def test_android_app_origin_is_accepted(client):
    authenticator = Authenticator(origin=f"android:apk-key-hash:{'_' * 42}8")

    assert authenticator.register(client).status_code == 201


def test_foreign_origin_is_refused(client):
    response = Authenticator(origin="https://other.example.org").register(client)

    assert get_error(response) == (422, "passkey_invalid")


def test_another_users_challenge_is_refused(client):
    body = Authenticator().create_attestation(request_options(ApiClient(UserFactory())))

    assert get_error(client.post("/me/passkeys", json=body)) == (400, "challenge_invalid")


def test_registered_credential_id_cannot_be_taken_over(authenticator):
    duplicate = Authenticator(credential_id=authenticator.credential_id)

    assert get_error(duplicate.register(ApiClient(UserFactory()))) == (409, "passkey_exists")


def test_oversized_credential_id_is_refused(client):
    response = Authenticator(credential_id=bytes(1024)).register(client)

    assert (response.status_code, list(response.json["fields"])) == (422, ["credential"])


def test_concurrent_registrations_stop_at_the_limit(client):
    for _ in range(MAX_PASSKEY_COUNT - 1):
        Authenticator().register(client)
    bodies = [Authenticator().create_attestation(request_options(client)) for _ in range(8)]

    run_concurrently(partial(client.post, "/me/passkeys", json=body) for body in bodies)

    assert count_rows(Passkey) == MAX_PASSKEY_COUNT


@pytest.mark.usefixtures("authenticator")
def test_another_user_cannot_remove_a_passkey(client):
    (passkey,) = client.get("/me/passkeys").json

    ApiClient(UserFactory()).delete(f"/me/passkeys/{passkey['id']}")

    assert count_rows(Passkey) == 1


@pytest.mark.usefixtures("authenticator")
def test_account_deletion_erases_passkeys(user):
    user_deleting.send(user)

    assert count_rows(Passkey) == 0
