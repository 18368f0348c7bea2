"""Requests succeed without Redis, and the service catches up when it returns."""

from contextlib import ExitStack

import pytest

from tests.faults.support.deployment import simulate_crash, simulate_freeze
from tests.support.polling import wait_until


@pytest.fixture(params=[simulate_crash, simulate_freeze])
def simulate_outage(request, deployment):
    return lambda: request.param(deployment.redis)


def test_chat_works_and_the_other_workers_clients_catch_up(
    attendee, general_id, connect_socket, simulate_outage
):
    sender, recipient = connect_socket(attendee, 0), connect_socket(attendee, 1)

    with simulate_outage():
        missed_id = sender.send_message(general_id)
        recipient.events.clear()

    wait_until(lambda: recipient.get_payloads("sync:required"))
    history = attendee.get(f"/conversations/{general_id}/messages")["messages"]
    assert missed_id in [message["id"] for message in history]
    next_id = sender.send_message(general_id)
    wait_until(lambda: next_id in recipient.list_message_ids())


def test_sign_out_reaches_the_other_worker_afterwards(deployment, attendee, connect_socket):
    socket = connect_socket(attendee, 1)

    with simulate_crash(deployment.redis):
        attendee.post("/auth/sign-out")

    wait_until(lambda: not socket.is_connected)
    assert socket.get_payloads("auth:revoked") == [{}]


def test_code_requested_meanwhile_arrives(deployment, simulate_outage):
    email = deployment.register_participant()

    with simulate_outage():
        deployment.request_code(email)

    code = deployment.smtp.wait_for_code(email)
    assert deployment.verify_code(email, code).get("/me")["email"] == email


def test_jobs_that_the_broker_loses_are_completed(deployment, attendee):
    organizer = deployment.organizer
    organizer.post(
        "/organizer/exhibitors", json={"name": "Acme", "staffIds": [attendee.user["id"]]}
    )
    files = {"file": ("list.csv", "Name,Email\nPriya Nair,priya@example.org\n")}

    with ExitStack() as exit_stack:
        for worker in deployment.workers:
            exit_stack.enter_context(simulate_crash(worker))
        lead_export = attendee.post("/reports/exports")
        badges = organizer.post("/organizer/badge-exports", json={"userId": attendee.user["id"]})
        import_job = organizer.post("/organizer/imports?kind=participants", files=files)
        # The restart empties the queue.
        exit_stack.enter_context(simulate_crash(deployment.redis))

    def get_status(path):
        return organizer.get(path)["status"]

    wait_until(lambda: attendee.get(f"/reports/exports/{lead_export['id']}?format=csv")["content"])
    wait_until(lambda: get_status(f"/organizer/badge-exports/{badges['id']}") == "ready")
    wait_until(lambda: get_status(f"/organizer/imports/{import_job['id']}") == "ready")
