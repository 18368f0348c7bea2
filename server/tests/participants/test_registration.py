from functools import partial

from health_summit.accounts.models import DeletedEmail, RetiredBadgeCode, User
from health_summit.core.hashing import compute_keyed_hash
from health_summit.extensions import db
from health_summit.passkeys.models import Passkey
from tests.support.clients import ApiClient, get_error
from tests.support.database import count_rows, reload_row, run_concurrently
from tests.support.factories import ExhibitorFactory, UserFactory

PATH = "/organizer/participants"


def request_code(email):
    return ApiClient().post("/auth/request", json={"email": email})


def test_walk_in_can_sign_in(organizer_client):
    response = organizer_client.post(PATH, json={"name": "Ada", "email": " Ada@Example.org"})

    assert (response.status_code, response.json["role"]) == (201, "attendee")
    assert request_code("ada@example.org").status_code == 204


def test_walk_in_without_email_gets_a_badge_code(organizer_client):
    participant = organizer_client.post(PATH, json={"name": "Ada"}).json

    assert (participant["email"], len(participant["badgeCode"])) == (None, 10)


def test_walk_in_may_reuse_the_address_of_a_deleted_account(organizer_client):
    db.session.add(DeletedEmail(email_hash=compute_keyed_hash("ada@example.org")))
    db.session.commit()

    response = organizer_client.post(PATH, json={"name": "Ada", "email": "ada@example.org"})

    assert (response.status_code, count_rows(DeletedEmail)) == (201, 0)


def test_two_desks_register_one_address_once(organizer_client):
    register = partial(organizer_client.post, PATH, json={"name": "Ada", "email": "a@example.org"})

    responses = run_concurrently([register, register])

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert count_rows(User, name="Ada") == 1


def test_address_of_another_participant_is_refused(organizer_client, user):
    response = organizer_client.patch(f"{PATH}/{user.id}", json={"email": UserFactory().email})

    assert get_error(response) == (409, "email_taken")


def test_email_correction_revokes_access(organizer_client, client, user):
    socket = client.connect_socket()

    response = organizer_client.patch(f"{PATH}/{user.id}", json={"email": "new@example.org"})

    assert response.json["email"] == "new@example.org"
    assert get_error(client.get("/me")) == (401, "invalid_token")
    assert not socket.is_connected()


def test_email_correction_deletes_passkeys(organizer_client, user):
    db.session.add(
        Passkey(user_id=user.id, credential_id=b"1", public_key=b"1", sign_count=0, aaguid="")
    )
    db.session.commit()

    organizer_client.patch(f"{PATH}/{user.id}", json={"email": "new@example.org"})

    assert count_rows(Passkey) == 0


def test_email_correction_excludes_the_previous_address_from_imports(organizer_client, user):
    organizer_client.patch(f"{PATH}/{user.id}", json={"email": "new@example.org"})

    assert count_rows(DeletedEmail, email_hash=compute_keyed_hash(user.email)) == 1


def test_unchanged_email_keeps_access(organizer_client, client, user):
    organizer_client.patch(f"{PATH}/{user.id}", json={"email": user.email, "name": "Ada"})

    assert client.get("/me").json["name"] == "Ada"


def test_role_change_reaches_the_participant(organizer_client, client, user):
    socket = client.connect_socket()

    organizer_client.patch(f"{PATH}/{user.id}", json={"role": "speaker"})

    assert socket.get_payloads("account:changed") == [{}]
    assert client.get("/me").json["role"] == "speaker"


def test_exhibitor_who_becomes_an_attendee_leaves_the_stand(organizer_client):
    staff = UserFactory(role="exhibitor", exhibitor_id=ExhibitorFactory().id)

    organizer_client.patch(f"{PATH}/{staff.id}", json={"role": "attendee"})

    assert reload_row(staff).exhibitor_id is None


def test_reissue_retires_the_previous_code(organizer_client, user):
    response = organizer_client.post(f"{PATH}/{user.id}/badge-code")

    assert response.json["badgeCode"] != user.badge_code
    assert count_rows(RetiredBadgeCode, code=user.badge_code, user_id=user.id) == 1


def test_concurrent_reissues_each_retire_one_code(organizer_client, user):
    run_concurrently([partial(organizer_client.post, f"{PATH}/{user.id}/badge-code")] * 4)

    assert count_rows(RetiredBadgeCode) == 4
