import json
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import Workbook

from health_summit.imports.report import ImportRefusedError
from health_summit.programme.service import list_sessions
from tests.imports.support import build_workbook, import_programme, list_outcomes
from tests.support.clock import get_event_time

pytestmark = pytest.mark.usefixtures("event")

TIME_HEADER = "Title;Date;Start;End;Duration\n"


def get_interval():
    (session,) = list_sessions()
    return session.start, session.end


def build_schedule(*events):
    days = [{"rooms": {"Hall": list(events)}}]
    return json.dumps({"schedule": {"conference": {"days": days}}})


@pytest.mark.parametrize(
    "cells",
    [
        "2027-05-15;14:00;15:30",
        "15.05.2027;14.00;15.30",
        "15.5.;14 Uhr;15:30 Uhr",
        "5/15/27;2:00 PM;3:30 PM",
        "15/05/2027;14h;15h30",
        "2027/05/15;2pm;3.30 p.m.",
        "Sat 15 May;14:00:00;15:30:00",
        "May 15th, 2027;14:00–15:30",
        "Saturday;14:00 - 15:30",
        "2;2:00-3:30 pm",
        "2;2:00;3:30 pm",
        ";2027-05-15 02:00PM;2027-05-15 03:30PM",
        "Day 2;14:00;;90",
        "2;14:00;;1:30",
        "2;14:00;;1.5 h",
        "2;14:00;;9.0E+01",
        "46522;0.583333333;0.645833333",
        ";2027-05-15T12:00:00Z;2027-05-15T08:30:00-05:00",
        ";15/05/2027 14:00;15/05/2027 15:30",
        "2027-05-15 14:00;;;1h 30min",
    ],
)
def test_a_time_reads_alike_however_it_is_spelled(cells):
    import_programme(f"{TIME_HEADER}Talk;{cells}")

    assert get_interval() == (get_event_time("14:00", 2), get_event_time("15:30", 2))


@pytest.mark.parametrize(
    ("cells", "expected_start"),
    [
        ("7:00-8:30 pm", "19:00"),
        ("7-9pm", "19:00"),
        ("10:00;10:45 p.m.", "22:00"),
        ("9:00-5:00 pm", "09:00"),
        ("11:00-12:30 pm", "11:00"),
        ("07:00;8:30 pm", "07:00"),
    ],
)
def test_a_start_shares_the_pm_of_an_end_that_follows_it(cells, expected_start):
    import_programme(f"{TIME_HEADER}Talk;1;{cells}")

    assert get_interval()[0] == get_event_time(expected_start)


def test_excel_date_time_and_duration_cells_are_read():
    row = ["Talk", date(2027, 5, 14), time(9), timedelta(minutes=45)]

    import_programme(build_workbook(Sessions=[["Title", "Date", "Start", "Duration"], row]))

    assert get_interval() == (get_event_time("09:00"), get_event_time("09:45"))


def test_a_merged_cell_counts_for_exactly_the_rows_that_it_spans():
    workbook = Workbook()
    sheet = workbook.create_sheet("Programme")
    sheet.append(["Day", "Time", "Title", "Room"])
    sheet.append([2, "10:00-11:00", "Sleep", "Hall"])
    sheet.append([None, "11:00-12:00", "Diet"])
    sheet.append([None, "12:00-13:00", "Yoga"])
    sheet.merge_cells("A2:A4")
    sheet.merge_cells("D2:D3")
    stream = BytesIO()
    workbook.save(stream)

    import_programme(stream.getvalue())

    assert [(session.day, session.room) for session in list_sessions()] == [
        (2, "Hall"),
        (2, "Hall"),
        (2, ""),
    ]


def test_a_session_may_end_after_midnight():
    import_programme(f"{TIME_HEADER}Party;1;22:00;01:00")

    assert get_interval() == (get_event_time("22:00"), get_event_time("01:00", 2))


def test_a_duration_counts_real_time_across_a_daylight_saving_change(event):
    event.first_day, event.second_day = date(2027, 3, 27), date(2027, 3, 28)

    import_programme(f"{TIME_HEADER}Night watch;2027-03-28;01:30;;60")

    assert get_interval()[1] == datetime(2027, 3, 28, 1, 30, tzinfo=UTC)


@pytest.mark.parametrize("text", ["05/06/2027", "06/05/2027"])
def test_the_event_days_settle_the_order_of_day_and_month(event, text):
    event.first_day, event.second_day = date(2027, 6, 5), date(2027, 6, 6)

    import_programme(f"{TIME_HEADER}Talk;{text};10:00;11:00")

    assert get_interval()[0].date() == date(2027, 6, 5)


def test_a_date_that_fits_both_event_days_is_refused_by_name(event):
    event.first_day, event.second_day = date(2027, 5, 6), date(2027, 6, 5)

    with pytest.raises(ImportRefusedError, match="Line 2: the date '05/06/2027' is ambiguous"):
        import_programme(f"{TIME_HEADER}Talk;05/06/2027;10:00;11:00")


@pytest.mark.parametrize(
    ("cells", "expected_reason"),
    [
        ("2027-05-20;10:00;11:00", "outside_the_event"),
        ("0001-01-01;10:00;11:00", "outside_the_event"),
        ("3;10:00;11:00", "outside_the_event"),
        ("soon;10:00;11:00", "invalid_date"),
        ("May;10:00;11:00", "invalid_date"),
        ("10:00;10:00;11:00", "invalid_date"),
        (";10:00;11:00", "missing_value"),
        ("1;25:00;11:00", "invalid_time"),
        ("1;2:00;3:00", "time_needs_am_or_pm"),
        ("1;12:30;1:30", "end_not_after_start"),
        ("1;10:00", "missing_value"),
        ("1;10:00;;long", "invalid_duration"),
    ],
)
def test_a_row_without_a_usable_time_is_skipped(cells, expected_reason):
    rows = import_programme(f"{TIME_HEADER}Talk;{cells}")

    assert list_outcomes(rows) == [f"skip {expected_reason}"]


@given(st.lists(st.text("0123456789:./-+, TZEapmh", max_size=22), min_size=4, max_size=4))
def test_arbitrary_times_are_imported_skipped_or_refused(cells):
    lines = [
        "A;{};10:00;11:00",
        "B;1;{};23:00",
        "C;1;10:00;{}",
        "D;1;10:00;;{}",
    ]
    content = TIME_HEADER + "\n".join(map(str.format, lines, cells))

    with suppress(ImportRefusedError):
        assert all(row.notes for row in import_programme(content) if row.action == "skip")


@pytest.mark.parametrize(
    ("cells", "expected_type", "expected_capacity"),
    [
        ("Yoga;Workshop 60 Min;12", "workshop", 12),
        ("Yoga;Hands-on;1,200", "workshop", 1200),
        ("Yoga;Workshop;", "workshop", 20),
        ("Yoga;;12.0", "workshop", 12),
        ("Yoga;Keynote;500", "talk", None),
        ("Yoga;Breakout;", "talk", None),
        ("Yoga;Other;500", "talk", None),
        ("Yoga;Panel discussion;", "panel", None),
        ("Yoga;Lunch symposium;", "talk", None),
        ("Yoga;Lunch & Learn;", "talk", None),
        ("Buffet;Networking lunch;", "break", None),
        ("Coffee break;;", "break", None),
    ],
)
def test_free_text_decides_the_type(cells, expected_type, expected_capacity):
    import_programme(f"Day;Time;Title;Type;Seats\n1;10:00-11:00;{cells}")

    (session,) = list_sessions()
    assert (session.type, session.capacity) == (expected_type, expected_capacity)


def test_a_schedule_json_is_read():
    event = {
        "guid": "a1b2",
        "date": "2027-05-15T00:30:00+01:00",
        "start": "00:30",
        "duration": "00:40",
        "title": "Sleep",
        "track": None,
        "abstract": "Short.",
        "description": "Long.",
        "persons": [{"public_name": "Obi, Ada", "biography": "Nurse."}],
    }

    import_programme(build_schedule(event))

    (session,) = list_sessions()
    assert (session.day, session.start) == (1, get_event_time("01:30", 2))
    assert (session.room, session.description) == ("Hall", "Short.\n\nLong.")
    assert [(user.name, user.bio) for user in session.speakers] == [("Obi, Ada", "Nurse.")]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        ('{"schedule": ', "import_malformed_json"),
        (f"// Exported on Monday\n{build_schedule()}", "import_malformed_json"),
        ('{"talks": []}', "import_not_a_schedule"),
        (build_schedule({"persons": ["Ada"]}), "import_not_a_schedule"),
        (build_schedule(), "import_empty"),
    ],
)
def test_other_json_is_refused_with_its_cause(content, expected_code):
    with pytest.raises(ImportRefusedError) as caught:
        import_programme(content)

    assert caught.value.body["code"] == expected_code
