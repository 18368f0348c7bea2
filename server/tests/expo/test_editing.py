from uuid import uuid4

import pytest

from health_summit.expo.models import Exhibitor
from health_summit.extensions import db
from health_summit.leads.models import Lead
from health_summit.media.models import Media
from health_summit.media.urls import build_media_url
from tests.leads.factories import StaffClient
from tests.support.clients import ApiClient, get_error
from tests.support.clock import DEFAULT_TIME
from tests.support.database import count_rows, reload_row
from tests.support.factories import CategoryFactory, UserFactory


@pytest.fixture
def staff_client(event):
    return StaffClient()


@pytest.fixture
def path(staff_client):
    return f"/organizer/exhibitors/{staff_client.exhibitor.id}"


def create_upload(owner):
    media = Media(owner_id=owner.id, content_type="image/jpeg", content=b"image")
    db.session.add(media)
    db.session.commit()
    return build_media_url(media.id)


def test_an_organizer_creates_an_exhibitor(organizer_client, user):
    attributes = {
        "name": "Helix Labs",
        "stand": "B4",
        "description": "Home blood testing.",
        "products": ["Blood panel"],
        "categoryIds": [str(CategoryFactory().id)],
        "staffIds": [str(user.id)],
        "logoUrl": create_upload(organizer_client.user),
    }

    created = organizer_client.post("/organizer/exhibitors", json=attributes).json

    assert {name: created[name] for name in attributes} == attributes
    assert organizer_client.get("/exhibitors").json == [created]


def test_staff_edits_reach_the_cached_list(staff_client, client):
    client.get("/exhibitors")

    staff_client.patch("/me/stand", json={"products": ["ECG patch"]})

    assert client.get("/exhibitors").json[0]["products"] == ["ECG patch"]


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"name": "Other"}, "name"),
        ({"stand": "A1"}, "stand"),
        ({"staffIds": []}, "staffIds"),
        ({"products": ["Kit"] * 21}, "products"),
        ({"products": ["Kit", "x" * 81]}, "products.1"),
        ({"categoryIds": [str(uuid4())]}, "categoryIds"),
        ({"logoUrl": "/media/unknown"}, "logoUrl"),
    ],
)
def test_a_forbidden_or_invalid_staff_edit_names_the_field(staff_client, changes, field_name):
    response = staff_client.patch("/me/stand", json=changes)

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_a_user_without_a_stand_cannot_edit_one(client):
    assert get_error(client.patch("/me/stand", json={})) == (403, "exhibitor_only")


def test_a_new_logo_has_no_owner_and_replaces_the_old_one(staff_client):
    for _upload in range(2):
        staff_client.patch("/me/stand", json={"logoUrl": create_upload(staff_client.user)})

    assert count_rows(Media) == count_rows(Media, owner_id=None) == 1


def test_a_profile_photo_cannot_become_the_logo(staff_client):
    photo_url = create_upload(staff_client.user)
    staff_client.patch("/me", json={"photoUrl": photo_url})

    assert staff_client.patch("/me/stand", json={"logoUrl": photo_url}).status_code == 422


@pytest.mark.parametrize(
    ("role", "expected_role"),
    [("attendee", "exhibitor"), ("speaker", "speaker"), ("organizer", "organizer")],
)
def test_joining_a_team_changes_only_an_attendees_role(organizer_client, path, role, expected_role):
    member = UserFactory(role=role)

    organizer_client.patch(path, json={"staffIds": [str(member.id)]})

    assert reload_row(member).role == expected_role


def test_removed_staff_lose_access_and_are_told(organizer_client, staff_client, path):
    socket = staff_client.connect_socket()

    organizer_client.patch(path, json={"staffIds": []})

    assert staff_client.get("/leads").status_code == 403
    assert staff_client.get("/me").json["role"] == "attendee"
    assert socket.get_payloads("account:changed") == [{}]


def test_a_team_edit_keeps_suspended_staff(organizer_client, staff_client, path):
    member = UserFactory(exhibitor_id=staff_client.exhibitor.id, suspended_at=DEFAULT_TIME)

    organizer_client.patch(path, json={"staffIds": []})

    assert reload_row(member).exhibitor_id == staff_client.exhibitor.id


def test_staff_of_another_exhibitor_are_not_moved(organizer_client, path):
    response = organizer_client.patch(path, json={"staffIds": [str(StaffClient().user.id)]})

    assert get_error(response) == (409, "staff_of_other_exhibitor")


def test_an_unknown_staff_id_creates_nothing(organizer_client):
    body = {"name": "Helix Labs", "staffIds": [str(uuid4())]}

    response = organizer_client.post("/organizer/exhibitors", json=body)

    assert (list(response.json["fields"]), count_rows(Exhibitor)) == (["staffIds"], 0)


@pytest.mark.parametrize("query", ["", "?leadCount=1"])
def test_deletion_is_refused_until_every_lead_is_confirmed(
    organizer_client, staff_client, path, query
):
    staff_client.create_lead()
    staff_client.create_lead()

    response = organizer_client.delete(path + query)

    assert get_error(response) == (409, "exhibitor_has_leads")
    assert (response.json["details"], count_rows(Lead)) == ({"count": 2}, 2)


def test_a_confirmed_deletion_removes_the_stand_and_its_data(organizer_client, staff_client, path):
    staff_client.create_lead()
    staff_client.patch("/me/stand", json={"logoUrl": create_upload(staff_client.user)})
    ApiClient(UserFactory()).post(f"/exhibitors/{staff_client.exhibitor.id}/views")

    organizer_client.delete(f"{path}?leadCount=1")

    assert organizer_client.get("/exhibitors").json == []
    assert (count_rows(Lead), count_rows(Media)) == (0, 0)
    assert staff_client.get("/me").json["role"] == "attendee"
