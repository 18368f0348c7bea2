"""Several web and Celery workers act as one server."""

from datetime import UTC, datetime, timedelta

from celery import Celery

from health_summit.notifications.reminders import record_due_reminders
from tests.support.polling import wait_until


def test_message_reaches_a_client_of_the_other_worker(attendee, general_id, connect_socket):
    sender, recipient = connect_socket(attendee, 0), connect_socket(attendee, 1)

    message_id = sender.send_message(general_id)

    assert wait_until(recipient.list_message_ids) == [message_id]


def test_sign_out_disconnects_a_socket_on_the_other_worker(attendee, connect_socket):
    socket = connect_socket(attendee, 1)

    attendee.post("/auth/sign-out")

    wait_until(lambda: not socket.is_connected)
    assert socket.get_payloads("auth:revoked") == [{}]


def run_on_both_workers(deployment, task):
    """Publish `task` in bursts until each Celery worker has logged a run of it."""
    offsets = {worker: len(worker.log_path.read_text()) for worker in deployment.workers}

    def has_run(worker):
        new_lines = worker.log_path.read_text()[offsets[worker] :].splitlines()
        return any(task.name in line and "succeeded" in line for line in new_lines)

    with Celery(broker=deployment.stack.environment["REDIS_URL"], set_as_current=False) as app:

        def publish_burst():
            for _ in range(4):
                app.send_task(task.name)
            return all(map(has_run, deployment.workers))

        wait_until(publish_burst)


def test_two_celery_workers_send_one_reminder(deployment, attendee, general_id, connect_socket):
    socket = connect_socket(attendee, 1)
    start = datetime.now(UTC).replace(second=0, microsecond=0) + timedelta(minutes=9)
    end = start + timedelta(minutes=30)
    session = {"title": "Keynote", "type": "talk", "start": str(start), "end": str(end)}
    session_id = deployment.organizer.post("/organizer/sessions", json=session)["id"]
    attendee.put(f"/me/schedule/{session_id}")

    run_on_both_workers(deployment, record_due_reminders)

    # Events arrive in order, so a second reminder would precede this message.
    connect_socket(attendee, 0).send_message(general_id)
    wait_until(lambda: socket.list_message_ids() and socket.get_payloads("notification:new"))
    assert [item["kind"] for item in socket.get_payloads("notification:new")] == ["reminder"]
    assert [item["kind"] for item in attendee.get("/me/notifications")] == ["reminder"]
