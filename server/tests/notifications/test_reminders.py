import pytest

from health_summit.core.transaction import open_transaction
from health_summit.extensions import celery
from health_summit.notifications.models import Notification
from health_summit.notifications.reminders import record_due_reminders
from health_summit.programme.editing import update_session
from health_summit.programme.models import SessionStatus
from tests.notifications.factories import list_inbox
from tests.support.clock import get_event_time
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import SessionFactory, WorkshopFactory

pytestmark = pytest.mark.usefixtures("event")


@pytest.fixture
def starred_session(client):
    session = SessionFactory(title="Sleep", start=get_event_time("11:00"))
    client.put(f"/me/schedule/{session.id}")
    return session


@pytest.fixture
def run_job_at(clock):
    def run_job(local_time):
        clock.now = get_event_time(local_time)
        record_due_reminders()

    return run_job


def count_reminders():
    return count_rows(Notification, kind="reminder")


def change_session(session, **changes):
    with open_transaction():
        update_session(session, changes)


def test_job_is_in_the_beat_schedule():
    task_names = [entry["task"] for entry in celery.conf.beat_schedule.values()]

    assert record_due_reminders.name in task_names


def test_reminder_is_recorded_ten_minutes_before(client, starred_session, run_job_at):
    run_job_at("10:50")

    assert client.get("/me/notifications").json == [
        {
            "id": f"reminder:{starred_session.id}:1810285200",
            "kind": "reminder",
            "title": "Sleep",
            "body": "Starts at 11:00 · Main Stage",
            "sessionId": str(starred_session.id),
            "sentAt": "2027-05-14T08:50:00+00:00",
            "isRead": False,
        }
    ]


@pytest.mark.parametrize(
    ("local_time", "expected_count"), [("10:49:59", 0), ("10:59:59", 1), ("11:00", 0)]
)
@pytest.mark.usefixtures("starred_session")
def test_reminder_is_due_only_in_the_last_ten_minutes(run_job_at, local_time, expected_count):
    run_job_at(local_time)

    assert count_reminders() == expected_count


@pytest.mark.usefixtures("starred_session")
def test_repeated_job_emits_once(client, run_job_at):
    socket = client.connect_socket()

    run_job_at("10:50")
    run_job_at("10:51")

    assert len(socket.get_payloads("notification:new")) == 1


@pytest.mark.usefixtures("starred_session")
def test_concurrent_workers_record_and_emit_one_reminder(client, clock):
    socket = client.connect_socket()
    clock.now = get_event_time("10:50")

    run_concurrently([record_due_reminders] * 4)

    assert (count_reminders(), len(socket.get_payloads("notification:new"))) == (1, 1)


def test_starred_and_reserved_workshop_gives_one_reminder(client, run_job_at):
    workshop = WorkshopFactory()
    client.put(f"/me/schedule/{workshop.id}")
    client.post(f"/sessions/{workshop.id}/reservation")

    run_job_at("10:50")

    assert list_inbox(client, "sessionId") == [str(workshop.id)]


def test_speaker_is_reminded_without_a_star(client, user, run_job_at):
    session = SessionFactory(speakers=[user])

    run_job_at("10:50")

    assert list_inbox(client, "sessionId") == [str(session.id)]


def test_unstarred_session_gives_no_reminder(client, starred_session, run_job_at):
    client.delete(f"/me/schedule/{starred_session.id}")

    run_job_at("10:50")

    assert count_reminders() == 0


@pytest.mark.usefixtures("starred_session")
def test_no_reminder_when_turned_off(client, run_job_at):
    client.patch("/me/notification-settings", json={"reminders": False})

    run_job_at("10:50")

    assert count_reminders() == 0


def test_cancelled_session_gives_no_reminder(starred_session, run_job_at):
    change_session(starred_session, status=SessionStatus.CANCELLED)

    run_job_at("10:50")

    assert count_reminders() == 0


def test_session_moved_after_its_reminder_gives_another(client, starred_session, run_job_at):
    run_job_at("10:50")
    change_session(starred_session, start=get_event_time("15:00"), end=get_event_time("16:00"))

    run_job_at("14:50")

    assert list_inbox(client, "kind") == ["reminder", "programme_change", "reminder"]
