import pytest

from health_summit.chat.blocks import get_blocked_user_ids
from health_summit.extensions import db
from health_summit.leads.models import ContactWithdrawal, Lead, LeadSource
from tests.chat.factories import ChatClient, list_texts
from tests.support.clients import get_error
from tests.support.factories import ExhibitorFactory


@pytest.fixture
def staff():
    return ChatClient(role="exhibitor", exhibitor_id=ExhibitorFactory().id)


@pytest.fixture
def lead(staff):
    """A participant with networking off, whom `staff` has scanned."""
    client = ChatClient(networking_opt_in=False)
    capture = {"source": LeadSource.BADGE, "name_snapshot": "Lead", "company_snapshot": ""}
    db.session.add(Lead(exhibitor_id=staff.user.exhibitor_id, user_id=client.user.id, **capture))
    db.session.commit()
    return client


def get_refusals(client, conversation_id):
    """Return the code that the conversation shows, and the code that a send gets."""
    closed_reason = client.get(f"/conversations/{conversation_id}").json["closedReason"]
    return closed_reason, client.send("Again", conversation_id).get("error", {}).get("code")


def test_conversation_with_oneself_is_refused(author):
    assert get_error(author.request_conversation(author)) == (403, "own_account")


def test_opted_out_user_cannot_be_contacted(author):
    response = author.request_conversation(ChatClient(networking_opt_in=False))

    assert get_error(response) == (403, "recipient_not_networking")


def test_opting_out_closes_the_conversation_both_ways(author, reader):
    conversation_id = author.open_conversation(reader)

    reader.patch("/me", json={"networkingOptIn": False})

    assert get_refusals(author, conversation_id) == ("recipient_not_networking",) * 2
    assert get_refusals(reader, conversation_id) == ("sender_not_networking",) * 2


def test_block_closes_the_conversation_both_ways(author, reader):
    conversation_id = author.open_conversation(reader)

    reader.put(f"/me/blocks/{author.user.id}")

    assert get_refusals(author, conversation_id) == ("blocked_by_recipient",) * 2
    assert get_refusals(reader, conversation_id) == ("recipient_blocked",) * 2


def test_closed_conversation_stays_readable(author, reader):
    author.post_message("Hello", author.open_conversation(reader))

    reader.put(f"/me/blocks/{author.user.id}")

    assert list_texts(author.get_page(author.open_conversation(reader))) == ["Hello"]


def test_unblocking_reopens_the_conversation(author, reader):
    conversation_id = author.open_conversation(reader)
    reader.put(f"/me/blocks/{author.user.id}")

    reader.delete(f"/me/blocks/{author.user.id}")

    assert get_refusals(author, conversation_id) == (None, None)


def test_block_applies_both_ways_but_is_listed_for_the_blocker_only(author, reader):
    for _ in range(2):
        reader.put(f"/me/blocks/{author.user.id}")

    assert get_blocked_user_ids(author.user.id) == {reader.user.id}
    assert get_blocked_user_ids(reader.user.id) == {author.user.id}
    assert [person["id"] for person in reader.get("/me/blocks").json] == [str(author.user.id)]
    assert author.get("/me/blocks").json == []


def test_blocking_oneself_is_refused(author):
    assert get_error(author.put(f"/me/blocks/{author.user.id}")) == (409, "own_account")


def test_suspended_user_cannot_be_contacted(author, reader, organizer_client):
    organizer_client.post(f"/organizer/participants/{reader.user.id}/suspension")

    assert get_error(author.request_conversation(reader)) == (403, "recipient_unavailable")


def test_exhibitor_may_write_to_an_opted_out_lead(staff, lead):
    assert get_refusals(staff, staff.open_conversation(lead)) == (None, None)


def test_another_exhibitor_may_not_write_to_the_lead(lead):
    competitor = ChatClient(role="exhibitor", exhibitor_id=ExhibitorFactory().id)

    assert get_error(competitor.request_conversation(lead)) == (403, "recipient_not_networking")


def test_lead_may_write_only_after_the_exhibitor_has(staff, lead):
    conversation_id = staff.open_conversation(lead)
    assert get_refusals(lead, conversation_id) == ("sender_not_networking",) * 2

    staff.post_message("Hello", conversation_id)

    assert get_refusals(lead, conversation_id) == (None, None)


@pytest.mark.parametrize("is_networking", [False, True])
def test_withdrawal_closes_the_conversation_both_ways(staff, lead, is_networking):
    lead.patch("/me", json={"networkingOptIn": is_networking})
    conversation_id = staff.post_message("Hello", staff.open_conversation(lead))["conversationId"]

    db.session.add(ContactWithdrawal(exhibitor_id=staff.user.exhibitor_id, user_id=lead.user.id))
    db.session.commit()

    assert get_refusals(staff, conversation_id) == ("recipient_withdrew_contact",) * 2
    assert get_refusals(lead, conversation_id) == ("sender_withdrew_contact",) * 2
