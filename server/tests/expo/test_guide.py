from uuid import uuid4

import pytest

from health_summit.accounts.signals import user_deleting
from health_summit.core.transaction import open_transaction
from health_summit.expo.models import StandView
from tests.support.clients import ApiClient
from tests.support.clock import DEFAULT_TIME, get_event_time
from tests.support.database import count_rows
from tests.support.factories import ExhibitorFactory, UserFactory


@pytest.fixture
def exhibitor(event):
    return ExhibitorFactory()


def test_exhibitors_are_listed_by_name_in_any_case(client):
    for name in ("Pulsewear", "iHealth", "Helix"):
        ExhibitorFactory(name=name)

    names = [exhibitor["name"] for exhibitor in client.get("/exhibitors").json]

    assert names == ["Helix", "iHealth", "Pulsewear"]


def test_the_team_shows_public_fields_of_active_staff(client, exhibitor):
    member = UserFactory(exhibitor_id=exhibitor.id, networking_opt_in=False)
    UserFactory(exhibitor_id=exhibitor.id, suspended_at=DEFAULT_TIME)

    (listed,) = client.get("/exhibitors").json

    assert listed["staffIds"] == [str(member.id)]
    assert set(listed["staff"][0]) == {"id", "name", "title", "company", "photoUrl", "role"}


@pytest.mark.parametrize(("later_time", "day", "view_count"), [("23:59", 1, 1), ("00:00", 2, 2)])
def test_a_person_counts_once_per_local_day(client, exhibitor, clock, later_time, day, view_count):
    client.post(f"/exhibitors/{exhibitor.id}/views")
    clock.now = get_event_time(later_time, day)

    client.post(f"/exhibitors/{exhibitor.id}/views")

    assert count_rows(StandView) == view_count


def test_the_stands_own_staff_are_not_counted(exhibitor):
    staff_client = ApiClient(UserFactory(exhibitor_id=exhibitor.id))

    response = staff_client.post(f"/exhibitors/{exhibitor.id}/views")

    assert (response.status_code, count_rows(StandView)) == (204, 0)


def test_a_view_of_an_unknown_exhibitor_is_not_found(client):
    assert client.post(f"/exhibitors/{uuid4()}/views").status_code == 404


def test_deletion_anonymizes_views_and_keeps_the_total(client, exhibitor):
    client.post(f"/exhibitors/{exhibitor.id}/views")

    with open_transaction():
        user_deleting.send(client.user)

    assert count_rows(StandView, user_id=None) == 1
