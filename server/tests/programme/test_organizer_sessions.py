import pytest

from health_summit.accounts.models import Role
from tests.support.clients import ApiClient, get_error
from tests.support.clock import get_event_time
from tests.support.database import reload_row
from tests.support.factories import SessionFactory, UserFactory, WorkshopFactory

pytestmark = pytest.mark.usefixtures("event")

PATH = "/organizer/sessions"


def get_interval(start, end, day=1):
    return {
        "start": get_event_time(start, day).isoformat(),
        "end": get_event_time(end, day).isoformat(),
    }


def create_session(client, **values):
    defaults = {"title": "Sleep", "type": "talk", **get_interval("11:00", "12:00")}
    return client.post(PATH, json=defaults | values)


def get_roster_names(client, workshop):
    roster = client.get(f"{PATH}/{workshop.id}/roster").json
    return {name: [person["name"] for person in people] for name, people in roster.items()}


def test_created_session_is_in_the_programme(organizer_client, client):
    create_session(organizer_client, **get_interval("09:00", "09:30", day=2))

    (session,) = client.get("/sessions").json
    assert (session["title"], session["day"], session["status"]) == ("Sleep", 2, "scheduled")


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"title": " "}, "title"),
        ({"type": "workshop"}, "capacity"),
        ({"type": "workshop", "capacity": 2**40}, "capacity"),
        (get_interval("12:00", "11:00"), "end"),
        (get_interval("11:00", "12:00", day=3), "start"),
        ({"speakerIds": ["00000000-0000-4000-8000-000000000001"]}, "speakerIds"),
    ],
)
def test_invalid_session_names_the_field(organizer_client, values, field_name):
    response = create_session(organizer_client, **values)

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_only_attendees_gain_the_speaker_role(organizer_client):
    users = [UserFactory(), UserFactory(role="exhibitor")]

    create_session(organizer_client, speakerIds=[user.id for user in users])

    assert [reload_row(user).role for user in users] == [Role.SPEAKER, Role.EXHIBITOR]


def test_speakers_can_be_added_and_reordered(organizer_client):
    first, second = UserFactory.create_batch(2)
    session = SessionFactory(speakers=[first])

    organizer_client.patch(f"{PATH}/{session.id}", json={"speakerIds": [second.id, first.id]})

    (listed_session,) = organizer_client.get("/sessions").json
    assert listed_session["speakerIds"] == [str(second.id), str(first.id)]


def test_overlapping_move_needs_confirmation(organizer_client, client, user):
    moved, kept = WorkshopFactory(), WorkshopFactory(start=get_event_time("14:00"))
    for workshop in (moved, kept):
        client.post(f"/sessions/{workshop.id}/reservation")
    move = get_interval("14:30", "15:30")

    refusal = organizer_client.patch(f"{PATH}/{moved.id}", json=move)
    organizer_client.patch(f"{PATH}/{moved.id}", json=move | {"releaseOverlappingSeats": True})

    assert get_error(refusal) == (409, "seats_would_overlap")
    assert refusal.json["details"] == {"names": [user.name]}
    assert client.get("/me/schedule").json["reservedSessionIds"] == [str(kept.id)]


def test_reinstated_workshop_can_be_reserved(organizer_client, client):
    workshop = WorkshopFactory()

    for status in ("cancelled", "scheduled"):
        organizer_client.patch(f"{PATH}/{workshop.id}", json={"status": status})

    assert client.post(f"/sessions/{workshop.id}/reservation").status_code == 200


def test_unused_session_can_be_deleted(organizer_client):
    session = SessionFactory(speakers=[UserFactory()])

    organizer_client.delete(f"{PATH}/{session.id}")

    assert organizer_client.get("/sessions").json == []


def test_starred_session_cannot_be_deleted(organizer_client, client):
    session = SessionFactory()
    client.put(f"/me/schedule/{session.id}")

    assert get_error(organizer_client.delete(f"{PATH}/{session.id}")) == (409, "session_in_use")


def test_rated_session_cannot_be_deleted(organizer_client, client):
    session = SessionFactory(start=get_event_time("09:00"))
    client.put(f"/sessions/{session.id}/rating", json={"stars": 5})

    assert get_error(organizer_client.delete(f"{PATH}/{session.id}")) == (409, "session_in_use")


def test_released_seat_goes_to_the_first_on_the_waitlist(organizer_client, client, user):
    workshop = WorkshopFactory(capacity=1)
    client.post(f"/sessions/{workshop.id}/reservation")
    for name in ("Zoe", "Ada"):
        ApiClient(UserFactory(name=name)).put(f"/sessions/{workshop.id}/waitlist")

    organizer_client.delete(f"{PATH}/{workshop.id}/roster/{user.id}")

    assert get_roster_names(organizer_client, workshop) == {"reserved": ["Zoe"], "waiting": ["Ada"]}
