import re

import pytest

from tests.support.polling import wait_until

FAILURE_TEXT = "will be retried"


@pytest.fixture(scope="module")
def delayed_sign_in(deployment):
    """Request a code while SMTP is down. Return the address, the late code and the stored jobs."""
    email = deployment.register_participant()
    failure_count = deployment.read_logs().count(FAILURE_TEXT)
    with deployment.smtp.simulate_outage():
        deployment.request_code(email)
        wait_until(lambda: deployment.read_logs().count(FAILURE_TEXT) > failure_count)
        job_arguments = deployment.query_column("SELECT arguments_json FROM jobs")
    return email, deployment.smtp.wait_for_code(email), job_arguments


def contains_code(text):
    return bool(re.search(r"(?<![\w.-])\d{6}(?![\w-])", text))


def test_code_arrives_once_smtp_is_back(deployment, delayed_sign_in):
    email, code, _job_arguments = delayed_sign_in

    assert deployment.verify_code(email, code).get("/me")["email"] == email


def test_waiting_job_stores_no_code(delayed_sign_in):
    email, _code, job_arguments = delayed_sign_in

    assert [contains_code(text) for text in job_arguments if email in text] == [False]


def test_logs_hold_no_email_token_code_or_message(
    deployment, delayed_sign_in, attendee, general_id, connect_socket
):
    _email, code, _job_arguments = delayed_sign_in
    connect_socket(attendee, 0).send_message(general_id, "A private remark")
    deployment.organizer.get("/organizer/participants", params={"search": attendee.user["email"]})

    logs = deployment.read_logs()

    private_values = ["example.org", attendee.token, attendee.user["badgeCode"], "private remark"]
    assert [value for value in private_values if value in logs] == []
    assert not re.search(rf"\b{code}\b", logs)
