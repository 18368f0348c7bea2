from functools import partial

import pytest
from hypothesis import example, given
from hypothesis import strategies as st
from webauthn.helpers import bytes_to_base64url

from health_summit.extensions import db
from health_summit.passkeys.models import RedeemedChallenge
from health_summit.passkeys.tasks import purge_expired_challenges
from tests.passkeys.authenticator import USER_PRESENT, Authenticator
from tests.support.clients import get_error
from tests.support.database import count_rows, run_concurrently

VERIFY_PATH = "/auth/passkey/verify"


def test_passkey_yields_a_token_of_its_owner(anonymous_client, authenticator, user):
    anonymous_client.token = authenticator.sign_in(anonymous_client).json["accessToken"]

    assert anonymous_client.get("/me").json["id"] == str(user.id)


def test_sign_in_records_the_time_of_use(anonymous_client, authenticator, client, clock):
    authenticator.sign_in(anonymous_client)

    assert client.get("/me/passkeys").json[0]["lastUsedAt"] == clock.now.isoformat()


def test_challenge_works_once_under_concurrent_replay(anonymous_client, authenticator):
    body = authenticator.request_assertion(anonymous_client)

    responses = run_concurrently([partial(anonymous_client.post, VERIFY_PATH, json=body)] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 5


def test_challenge_expires_after_five_minutes(anonymous_client, authenticator, clock):
    body = authenticator.request_assertion(anonymous_client)
    clock.advance(minutes=5)

    assert get_error(anonymous_client.post(VERIFY_PATH, json=body)) == (400, "challenge_invalid")


def test_unsigned_challenge_is_refused(anonymous_client, authenticator):
    body = authenticator.create_assertion({"challenge": bytes_to_base64url(b"\xff.9999999999.0")})

    assert get_error(anonymous_client.post(VERIFY_PATH, json=body)) == (400, "challenge_invalid")


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(4, 1), (5, 0)])
@pytest.mark.usefixtures("authenticator")
def test_purge_deletes_only_expired_challenges(clock, elapsed_minutes, expected_count):
    clock.advance(minutes=elapsed_minutes)

    purge_expired_challenges()

    assert count_rows(RedeemedChallenge) == expected_count


def test_signature_of_another_key_is_refused(anonymous_client, authenticator):
    response = Authenticator(credential_id=authenticator.credential_id).sign_in(anonymous_client)

    assert get_error(response) == (422, "passkey_invalid")


def test_assertion_without_user_verification_is_refused(anonymous_client, authenticator):
    authenticator.flags = USER_PRESENT

    assert get_error(authenticator.sign_in(anonymous_client)) == (422, "passkey_invalid")


def test_removed_passkey_is_refused(anonymous_client, authenticator, client):
    (passkey,) = client.get("/me/passkeys").json
    client.delete(f"/me/passkeys/{passkey['id']}")

    assert get_error(authenticator.sign_in(anonymous_client)) == (401, "passkey_unknown")


def test_suspended_owner_is_refused(anonymous_client, authenticator, user, clock):
    user.suspended_at = clock.now
    db.session.commit()

    assert get_error(authenticator.sign_in(anonymous_client)) == (403, "account_suspended")


@pytest.mark.parametrize("path", [VERIFY_PATH, "/me/passkeys"])
@given(content=st.binary(max_size=200))
@example(content=b"[" * 20000)
def test_malformed_credential_names_the_field(client, path, content):
    field_names = ("clientDataJSON", "attestationObject", "authenticatorData", "signature")
    body = Authenticator().build_body(**dict.fromkeys(field_names, content))

    response = client.post(path, json=body)

    assert (response.status_code, list(response.json["fields"])) == (422, ["credential"])
