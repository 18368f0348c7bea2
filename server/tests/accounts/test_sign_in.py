import pytest
from sqlalchemy import select

from health_summit.accounts.models import SignInCode, User
from health_summit.extensions import db
from tests.support.clients import ApiClient, get_error
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import UserFactory


@pytest.fixture
def request_code(anonymous_client, outbox, user):
    def send_request():
        anonymous_client.post("/auth/request", json={"email": user.email})
        return outbox[-1].subject[:6]

    return send_request


@pytest.fixture
def verify_code(anonymous_client, user):
    return lambda code: anonymous_client.post(
        "/auth/verify", json={"email": user.email, "code": code}
    )


def get_other_code(code):
    return "000000" if code != "000000" else "111111"


def test_unlisted_email_is_refused_and_creates_no_account(anonymous_client):
    response = anonymous_client.post("/auth/request", json={"email": "nobody@example.org"})

    assert response.status_code == 403
    assert response.json == {"code": "not_registered", "message": "Not registered for this event"}
    assert count_rows(User) == 0


def test_code_yields_a_working_token(anonymous_client, user, request_code, verify_code):
    anonymous_client.token = verify_code(request_code()).json["accessToken"]

    assert anonymous_client.get("/me").json["id"] == str(user.id)


def test_email_is_trimmed_and_case_insensitive(anonymous_client, outbox):
    UserFactory(email="maya@example.org")

    anonymous_client.post("/auth/request", json={"email": "  Maya@Example.ORG "})

    assert outbox[0].recipients == ["maya@example.org"]


def test_code_is_stored_hashed(request_code):
    code = request_code()

    assert code not in db.session.scalar(select(SignInCode.code_hash))


def test_code_works_once_under_concurrency(request_code, verify_code):
    code = request_code()

    responses = run_concurrently([lambda: verify_code(code)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


def test_code_expires_after_ten_minutes(clock, request_code, verify_code):
    code = request_code()
    clock.advance(minutes=10)

    assert get_error(verify_code(code)) == (401, "code_expired")


def test_incorrect_code_is_refused(request_code, verify_code):
    assert get_error(verify_code(get_other_code(request_code()))) == (401, "code_incorrect")


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_expires_after_five_failed_attempts(
    request_code, verify_code, attempt_count, expected_status
):
    code = request_code()
    for _ in range(attempt_count):
        verify_code(get_other_code(code))

    assert verify_code(code).status_code == expected_status


def test_resend_leaves_the_earlier_code_valid(request_code, verify_code):
    first_code = request_code()
    request_code()

    assert verify_code(first_code).status_code == 200


def test_sixth_request_is_limited_with_retry_after(anonymous_client, user, request_code):
    for _ in range(5):
        request_code()

    response = anonymous_client.post("/auth/request", json={"email": user.email.upper()})

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 602


def test_rate_limit_is_not_shared_by_one_ip_address(anonymous_client):
    emails = [user.email for user in UserFactory.create_batch(8)]

    responses = [anonymous_client.post("/auth/request", json={"email": email}) for email in emails]

    assert {response.status_code for response in responses} == {204}


def test_suspended_user_gets_no_code(anonymous_client, clock):
    user = UserFactory(suspended_at=clock.now)

    response = anonymous_client.post("/auth/request", json={"email": user.email})

    assert get_error(response) == (403, "account_suspended")


def test_sign_out_revokes_the_token(client):
    client.post("/auth/sign-out")

    assert get_error(client.get("/me")) == (401, "invalid_token")


def test_sign_out_disconnects_only_that_tokens_socket(client, user):
    socket, other_device_socket = client.connect_socket(), ApiClient(user).connect_socket()

    client.post("/auth/sign-out")

    assert (socket.is_connected(), other_device_socket.is_connected()) == (False, True)
