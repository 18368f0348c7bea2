import pytest

from health_summit.leads.permissions import has_active_lead
from tests.leads.factories import StaffClient
from tests.support.clients import get_error
from tests.support.factories import CategoryFactory, UserFactory

HIDDEN_PROFILE = {
    "userId": None,
    "title": "",
    "email": None,
    "photoUrl": None,
    "offerCategoryIds": [],
    "seekCategoryIds": [],
}


@pytest.fixture
def user():
    category_ids = [CategoryFactory().id]
    return UserFactory(
        title="GP",
        company="Nordvik",
        offer_category_ids=category_ids,
        seek_category_ids=category_ids,
    )


@pytest.fixture
def holder_path(staff):
    return f"/me/contact-holders/{staff.exhibitor.id}"


def test_email_shows_only_while_the_switch_is_on(staff, client, user):
    staff.scan_badge(user)
    emails = []

    for is_shared in (True, False):
        client.patch("/me", json={"shareEmailWithExhibitors": is_shared})
        emails.append(staff.list_leads()[0]["email"])

    assert emails == [user.email, None]


def test_email_switch_reaches_staff_phones_at_once(staff, client, user):
    staff.scan_badge(user)
    socket = staff.connect_socket()

    for is_shared in (True, False):
        client.patch("/me", json={"shareEmailWithExhibitors": is_shared})

    assert [lead["email"] for lead in socket.get_payloads("lead:changed")] == [user.email, None]


def test_leaving_a_contact_creates_one_lead_with_the_email(staff, client, user, holder_path):
    client.put(holder_path)
    client.put(holder_path)

    (lead,) = staff.list_leads()
    assert (lead["source"], lead["email"], lead["capturedById"]) == ("self_share", user.email, None)


def test_leaving_a_contact_after_a_scan_adds_only_the_email(staff, client, user, holder_path):
    lead = staff.create_lead(user, note="Quote")

    client.put(holder_path)

    assert staff.list_leads() == [lead | {"email": user.email}]


def test_staff_cannot_leave_a_contact_at_their_own_stand(staff, holder_path):
    assert get_error(staff.put(holder_path)) == (409, "own_stand")


def test_person_sees_their_holders_without_notes(staff, client, user, clock):
    staff.scan_badge(user, note="Private")
    StaffClient().create_lead()

    assert client.get("/me/contact-holders").json == [
        {
            "exhibitor": {
                "id": str(staff.exhibitor.id),
                "name": "Helix Labs",
                "logoUrl": None,
                "categoryIds": [],
            },
            "capturedAt": clock.now.isoformat(),
            "selfSharedAt": None,
            "isWithdrawn": False,
        }
    ]


def test_withdrawal_leaves_the_snapshot_and_the_staffs_details(staff, client, user, holder_path):
    client.put(holder_path)
    lead = staff.create_lead(user, note="Quote", rating="hot", addedTags=["Demo"])

    client.delete(holder_path)
    client.patch("/me", json={"name": "New name", "company": "New company"})

    assert staff.list_leads() == [lead | HIDDEN_PROFILE]


def test_withdrawal_ends_the_active_lead_of_one_exhibitor(staff, client, user, holder_path):
    competitor = StaffClient()
    staff.scan_badge(user)
    competitor.scan_badge(user)

    client.delete(holder_path)

    assert not has_active_lead(staff.exhibitor.id, user.id)
    assert has_active_lead(competitor.exhibitor.id, user.id)


def test_deleting_and_rescanning_does_not_undo_a_withdrawal(staff, client, user, holder_path):
    lead = staff.create_lead(user)
    client.delete(holder_path)

    staff.delete(f"/leads/{lead['id']}")

    assert staff.create_lead(user).items() >= HIDDEN_PROFILE.items()


def test_leaving_a_contact_undoes_a_withdrawal(staff, client, user, holder_path):
    staff.scan_badge(user)
    client.delete(holder_path)

    client.put(holder_path)

    assert has_active_lead(staff.exhibitor.id, user.id)


def test_account_deletion_leaves_the_snapshot_on_server_and_phones(staff, client, user):
    lead = staff.create_lead(user, note="Quote")
    socket = staff.connect_socket()

    client.delete("/me")

    assert staff.list_leads() == socket.get_payloads("lead:changed") == [lead | HIDDEN_PROFILE]
    assert not has_active_lead(staff.exhibitor.id, user.id)
