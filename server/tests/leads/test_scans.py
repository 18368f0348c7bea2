import gzip
import json
from functools import partial

import pytest

from health_summit.accounts.models import RetiredBadgeCode
from health_summit.extensions import db
from health_summit.leads.models import Lead
from tests.leads.factories import StaffClient
from tests.support.clients import get_error
from tests.support.clock import get_event_time
from tests.support.database import count_rows, record_queries, run_concurrently
from tests.support.factories import CategoryFactory, UserFactory

UNKNOWN_CODE = "ZZZZZZZZZZ"


def test_scan_creates_lead_with_profile(staff):
    category = CategoryFactory()
    person = UserFactory(title="GP", company="Nordvik", seek_category_ids=[category.id])

    result = staff.scan_badge(
        person, get_event_time("09:15"), source="app_qr", note="Quote", addedTags=["Demo"]
    ).json

    assert result["isNew"] is True
    assert result["lead"] == {
        "id": result["lead"]["id"],
        "userId": str(person.id),
        "name": person.name,
        "title": "GP",
        "company": "Nordvik",
        "photoUrl": None,
        "email": None,
        "offerCategoryIds": [],
        "seekCategoryIds": [str(category.id)],
        "capturedById": str(staff.user.id),
        "capturedByName": "Jonas Weber",
        "source": "app_qr",
        "note": "Quote",
        "overflowNotes": [],
        "rating": None,
        "tags": ["Demo"],
        "capturedAt": "2027-05-14T07:15:00+00:00",
        "updatedAt": "2027-05-14T08:00:00+00:00",
    }


def test_list_returns_leads_as_scans_do_newest_first(staff):
    older = staff.create_lead(captured_at=get_event_time("09:00"), rating="hot", note="Łódź\n2")
    newer = staff.create_lead(captured_at=get_event_time("09:30"))

    assert staff.list_leads() == [newer, older]


def test_list_is_compressed_on_request(staff):
    lead = staff.create_lead()

    response = staff.get("/leads", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data)) == [lead]


def test_list_takes_one_query_after_authentication(staff):
    staff.create_lead()
    staff.create_lead()

    with record_queries() as statements:
        staff.list_leads()

    assert len(statements) == 2


def test_empty_rescan_returns_existing_lead_unchanged(staff, colleague, user):
    lead = staff.create_lead(user, note="Quote", rating="hot", addedTags=["Demo"])

    assert colleague.scan_badge(user).json == {"lead": lead, "isNew": False}


def test_earlier_scan_that_syncs_later_becomes_the_capture(staff, colleague, user):
    staff.scan_badge(user, get_event_time("09:50"))

    lead = colleague.create_lead(user, captured_at=get_event_time("09:10"), source="manual")

    assert (lead["capturedAt"], lead["capturedByName"], lead["source"]) == (
        get_event_time("09:10").isoformat(),
        "Elena Rossi",
        "manual",
    )


def test_future_capture_time_is_clamped_to_now(staff, clock):
    lead = staff.create_lead(captured_at=get_event_time("17:00"))

    assert lead["capturedAt"] == clock.now.isoformat()


def test_code_ignores_case_and_spaces(staff):
    person = UserFactory(badge_code="K7M4QX9TRD")

    assert staff.create_lead(person, code=" k7m4q x9trd ")["userId"] == str(person.id)


def test_participant_who_never_signed_in_is_captured(staff):
    assert staff.scan_badge(UserFactory(onboarded_at=None)).json["isNew"] is True


def test_unknown_code_is_not_recognised(staff, user):
    assert get_error(staff.scan_badge(user, code=UNKNOWN_CODE)) == (404, "badge_not_recognised")


def test_deleted_user_is_not_recognised(staff, clock):
    response = staff.scan_badge(UserFactory(deleted_at=clock.now))

    assert get_error(response) == (404, "badge_not_recognised")


def test_badge_code_is_no_access_token(anonymous_client, user):
    headers = {"Authorization": f"Bearer {user.badge_code}"}

    assert anonymous_client.get("/me", headers=headers).status_code == 401


@pytest.mark.parametrize(("scan_time", "expected_status"), [("09:29", 200), ("09:30", 404)])
def test_retired_code_resolves_only_earlier_scans(staff, user, scan_time, expected_status):
    retired_at = get_event_time("09:30")
    db.session.add(RetiredBadgeCode(code="K7M4QX9TRD", user_id=user.id, retired_at=retired_at))
    db.session.commit()

    response = staff.scan_badge(user, get_event_time(scan_time), code="K7M4QX9TRD")

    assert response.status_code == expected_status


def test_failed_lookups_are_limited_per_staff_member(staff, colleague, user):
    statuses = [staff.scan_badge(user, code=UNKNOWN_CODE).status_code for _ in range(21)]

    assert statuses == [404] * 20 + [429]
    assert colleague.scan_badge(user).status_code == 200


def test_successful_lookups_are_not_limited(staff, user):
    assert {staff.scan_badge(user).status_code for _ in range(25)} == {200}


def test_replay_does_not_undo_a_later_edit(staff, user):
    lead = staff.create_lead(user, operationId="first", note="Draft", rating="cold")
    edited = staff.edit_lead(lead, baseNote="Draft", note="Final", rating="hot").json["lead"]

    assert staff.create_lead(user, operationId="first", note="Draft", rating="cold") == edited


def test_replay_does_not_recreate_deleted_lead(staff, user):
    lead = staff.create_lead(user, operationId="first")
    staff.delete(f"/leads/{lead['id']}")

    response = staff.scan_badge(user, operationId="first")

    assert response.json == {"lead": None, "isNew": False}
    assert staff.list_leads() == []


def test_scan_made_for_another_stand_is_refused(staff, user):
    response = staff.scan_badge(user, exhibitorId=str(StaffClient().exhibitor.id))

    assert get_error(response) == (409, "stand_changed")


def test_concurrent_scans_create_one_lead_with_every_note(staff, user):
    notes = [f"Note {index}" for index in range(8)]

    responses = run_concurrently(partial(staff.scan_badge, user, note=note) for note in notes)

    assert sum(response.json["isNew"] for response in responses) == 1
    assert count_rows(Lead) == 1
    assert sorted(staff.list_leads()[0]["note"].splitlines()) == notes


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("source", "self_share"),
        ("note", "x" * 2001),
        ("rating", "boiling"),
        ("addedTags", ["tag"] * 51),
        ("capturedAt", "2027-05-14T10:00"),
        ("code", "\x00"),
    ],
)
def test_invalid_scan_names_the_field(staff, user, field_name, value):
    response = staff.scan_badge(user, **{field_name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])
