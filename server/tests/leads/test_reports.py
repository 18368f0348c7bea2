import csv
import io
from datetime import UTC, date, datetime

import pytest

from health_summit.expo.models import StandView
from health_summit.extensions import db
from health_summit.reports.models import LeadExport
from health_summit.reports.tasks import build_export, delete_expired_exports
from tests.leads.factories import StaffClient
from tests.support.clock import get_event_time
from tests.support.database import count_rows
from tests.support.factories import CategoryFactory, UserFactory

pytestmark = pytest.mark.usefixtures("event")


def get_report(staff):
    return staff.get("/reports/leads").json


def read_csv(staff):
    content = staff.export_leads("csv").encode()
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def list_hour_counts(day):
    return [(hour["hour"], hour["leadCount"]) for hour in day["hours"] if hour["leadCount"]]


def test_ratings_include_unrated_and_exclude_other_exhibitors(staff):
    for rating in ("hot", "hot", "cold", None):
        staff.create_lead(rating=rating)
    StaffClient().create_lead(rating="warm")

    report = get_report(staff)

    assert report["leadCount"] == 4
    assert report["ratings"] == {"hot": 2, "warm": 0, "cold": 1, "unrated": 1}


def test_days_and_hours_use_the_events_time_zone(staff, clock):
    clock.advance(days=2)
    staff.create_lead(captured_at=get_event_time("09:59"))
    staff.create_lead(captured_at=datetime(2027, 5, 14, 22, 30, tzinfo=UTC))

    days = get_report(staff)["days"]

    assert [list_hour_counts(day) for day in days] == [[(9, 1)], [(0, 1)]]


def test_hours_follow_a_daylight_saving_change(staff, event):
    event.first_day, event.second_day = date(2027, 3, 27), date(2027, 3, 28)
    for day in (27, 28):
        staff.create_lead(captured_at=datetime(2027, 3, day, 9, tzinfo=UTC))

    days = get_report(staff)["days"]

    assert [list_hour_counts(day) for day in days] == [[(10, 1)], [(11, 1)]]


def test_lead_before_the_event_gets_its_own_date(staff):
    staff.create_lead(captured_at=get_event_time("12:00", day=0))

    days = get_report(staff)["days"]

    assert [(day["day"], day["leadCount"]) for day in days] == [(None, 1), (1, 0), (2, 0)]


def test_category_counts_a_person_once(staff):
    category_ids = [CategoryFactory(name="Sleep").id]
    staff.create_lead(UserFactory(offer_category_ids=category_ids, seek_category_ids=category_ids))

    assert get_report(staff)["categories"] == [{"name": "Sleep", "leadCount": 1}]


def test_staff_and_unassigned_counts_cover_every_lead(staff, colleague, client):
    for member in (staff, staff, colleague):
        member.create_lead()
    client.put(f"/me/contact-holders/{staff.exhibitor.id}")

    report = get_report(staff)

    assert report["staff"] == [
        {"name": "Jonas Weber", "leadCount": 2},
        {"name": "Elena Rossi", "leadCount": 1},
    ]
    assert report["unassignedCount"] == 1


def test_stand_views_are_counted_per_exhibitor(staff, user, event):
    for exhibitor in (staff.exhibitor, StaffClient().exhibitor):
        for day in event.days:
            db.session.add(StandView(exhibitor_id=exhibitor.id, user_id=user.id, viewed_on=day))
    db.session.commit()

    assert get_report(staff)["standViewCount"] == 2


def test_withdrawal_keeps_the_totals(staff, client):
    path = f"/me/contact-holders/{staff.exhibitor.id}"
    client.put(path)
    expected = get_report(staff)

    client.delete(path)

    assert get_report(staff) == expected


def test_csv_starts_with_a_byte_order_mark(staff):
    assert staff.export_leads("csv").startswith('\ufeff"Name"')


def test_csv_keeps_accents_markup_and_line_breaks(staff):
    staff.create_lead(UserFactory(company="<b>Łódź & Co</b>"), note='First, "line"\nSecond')

    (row,) = read_csv(staff)

    assert (row["Company"], row["Note"]) == ("<b>Łódź & Co</b>", 'First, "line"\nSecond')
    assert (row["Rating"], row["Captured at"]) == ("Unrated", "2027-05-14 10:00")


@pytest.mark.parametrize("name", ["=1+1", "+1+1", "-1+1", "@SUM(A1)"])
def test_csv_holds_no_live_formula(staff, name):
    staff.create_lead(UserFactory(name=name))

    assert read_csv(staff)[0]["Name"] == f"'{name}"


def test_csv_includes_overflow_notes(staff, colleague):
    colleague.edit_lead(staff.create_lead(note="a" * 2000), note="Extra")

    assert read_csv(staff)[0]["Note"] == "a" * 2000 + "\nExtra"


@pytest.mark.parametrize("export_format", ["csv", "html"])
def test_export_holds_only_shared_emails(staff, export_format):
    staff.create_lead(UserFactory(email="private@example.org"))
    staff.create_lead(UserFactory(email="shared@example.org", share_email_with_exhibitors=True))

    content = staff.export_leads(export_format)

    assert "shared@example.org" in content
    assert "private@example.org" not in content


def test_html_escapes_user_text(staff):
    staff.create_lead(UserFactory(company="<b>Łódź & Co</b>"))

    assert "&lt;b&gt;Łódź &amp; Co&lt;/b&gt;" in staff.export_leads("html")


def test_redelivered_task_does_not_rebuild_the_export(staff):
    export_id = staff.post("/reports/exports").json["id"]
    lead = staff.create_lead()

    build_export(export_id)

    response = staff.get(f"/reports/exports/{export_id}?format=csv")
    assert lead["name"] not in response.json["content"]


def test_another_exhibitor_cannot_read_the_export(staff):
    export_id = staff.post("/reports/exports").json["id"]

    assert StaffClient().get(f"/reports/exports/{export_id}?format=csv").status_code == 404


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(9, 1), (10, 0)])
def test_exports_expire(staff, clock, age_minutes, expected_count):
    staff.post("/reports/exports")
    clock.advance(minutes=age_minutes)

    delete_expired_exports()

    assert count_rows(LeadExport) == expected_count


def test_account_deletion_removes_exports_that_name_the_person(staff, client, user):
    staff.scan_badge(user)
    staff.post("/reports/exports")

    client.delete("/me")

    assert count_rows(LeadExport) == 0
