from functools import partial

import pytest
from hypothesis import given
from hypothesis import strategies as st

from health_summit.leads.merging import merge_notes
from tests.leads.factories import StaffClient
from tests.support.clients import get_error
from tests.support.database import run_concurrently

notes = st.text("ab \n", max_size=8).map(str.strip)


@pytest.mark.parametrize(
    ("current", "base", "edited", "expected"),
    [
        ("Old", "Old", "New", "New"),
        ("Old", "Old", "", ""),
        ("Theirs", "", "Mine", "Theirs\nMine"),
        ("Theirs", "", "", "Theirs"),
        ("Theirs\nMine", "Mine", "Mine, longer", "Theirs\nMine, longer"),
        ("Quote by May", "Quote", "Quote for 200", "Quote by May\nQuote for 200"),
        ("Not interested", "", "interested", "Not interested\ninterested"),
        ("Call\nEmail", "", "Call", "Call\nEmail"),
    ],
)
def test_merge_notes(current, base, edited, expected):
    assert merge_notes(current, base, edited) == expected


@given(current=notes, base=notes, edited=notes)
def test_merge_keeps_the_edited_text(current, base, edited):
    assert edited == base or edited in merge_notes(current, base, edited)


def test_notes_too_long_to_merge_are_both_kept(staff, colleague):
    lead = staff.create_lead(note="a" * 2000)

    merged = colleague.edit_lead(lead, note="b" * 2000).json["lead"]

    assert (merged["note"], merged["overflowNotes"]) == ("a" * 2000, ["b" * 2000])


def test_tag_changes_of_colleagues_combine(staff, colleague):
    lead = staff.create_lead(addedTags=["Demo", "Pilot"])

    staff.edit_lead(lead, addedTags=["Pricing"])
    merged = colleague.edit_lead(lead, removedTags=["Demo"], addedTags=["Pilot"]).json["lead"]

    assert merged["tags"] == ["Pilot", "Pricing"]


def test_null_rating_clears_it(staff):
    lead = staff.create_lead(rating="hot")

    assert staff.edit_lead(lead, rating=None).json["lead"]["rating"] is None


def test_concurrent_edits_keep_every_note(staff):
    lead = staff.create_lead()
    expected = [f"Note {index}" for index in range(8)]

    run_concurrently(partial(staff.edit_lead, lead, note=note) for note in expected)

    assert sorted(staff.list_leads()[0]["note"].splitlines()) == expected


def test_concurrent_replays_apply_once(staff):
    lead = staff.create_lead(note="a" * 2000)

    run_concurrently([partial(staff.edit_lead, lead, operationId="same", note="Extra")] * 6)

    assert staff.list_leads()[0]["overflowNotes"] == ["Extra"]


def test_edit_of_deleted_lead_is_refused(staff):
    lead = staff.create_lead()
    staff.delete(f"/leads/{lead['id']}")

    assert get_error(staff.edit_lead(lead, note="Late")) == (404, "lead_not_found")


def test_another_exhibitor_cannot_reach_the_lead(staff):
    lead = staff.create_lead()
    competitor = StaffClient()

    assert competitor.list_leads() == []
    assert competitor.edit_lead(lead, note="Mine").status_code == 404
    assert competitor.delete(f"/leads/{lead['id']}").status_code == 404


@pytest.mark.parametrize("path", ["/leads", "/reports/leads"])
def test_user_without_a_stand_is_refused(organizer_client, path):
    assert get_error(organizer_client.get(path)) == (403, "exhibitor_only")


def test_changes_reach_only_the_exhibitors_staff(staff, colleague, client, user):
    colleague_socket = colleague.connect_socket()
    other_sockets = [StaffClient().connect_socket(), client.connect_socket()]

    lead = staff.create_lead(user)
    staff.delete(f"/leads/{lead['id']}")

    assert colleague_socket.get_payloads("lead:changed") == [lead]
    assert colleague_socket.get_payloads("lead:deleted") == [{"id": lead["id"]}]
    assert [socket.get_payloads("lead:changed") for socket in other_sockets] == [[], []]
