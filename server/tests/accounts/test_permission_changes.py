"""Permissions follow the database, whatever held when the token was issued."""

from datetime import UTC, datetime, timedelta

import time_machine

from health_summit.accounts.models import Role
from health_summit.extensions import db
from tests.leads.factories import StaffClient
from tests.support.clients import ApiClient, get_error
from tests.support.factories import ExhibitorFactory, UserFactory


def test_token_issued_months_before_the_event_outlasts_it(client):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=300)):
        assert client.get("/me").status_code == 200


def test_promotion_applies_to_an_existing_token(client, user):
    user.role = Role.ORGANIZER
    db.session.commit()

    assert client.get("/organizer/participants").status_code == 200


def test_demotion_applies_to_an_existing_token(organizer_client):
    organizer_client.get("/organizer/participants")

    organizer_client.user.role = Role.ATTENDEE
    db.session.commit()

    assert get_error(organizer_client.get("/organizer/participants")) == (403, "organizer_only")


def test_stand_membership_gives_access_to_leads_in_any_role():
    client = ApiClient(UserFactory(role="speaker", exhibitor_id=ExhibitorFactory().id))

    assert client.get("/leads").status_code == 200


def test_open_socket_of_removed_staff_gets_no_further_lead():
    staff = StaffClient()
    colleague = StaffClient(staff.exhibitor)
    socket = staff.connect_socket()
    earlier_lead = colleague.create_lead()

    staff.user.exhibitor_id = None
    db.session.commit()
    colleague.create_lead()

    assert socket.get_payloads("lead:changed") == [earlier_lead]
