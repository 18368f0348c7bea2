from pathlib import Path

import pytest

from health_summit.accounts.models import User
from health_summit.core.uploads import MAX_UPLOAD_BYTES
from tests.support.clock import get_event_time
from tests.support.database import count_rows, reload_row
from tests.support.factories import WorkshopFactory

EXAMPLES_DIRECTORY = Path(__file__).parents[3] / "docs" / "examples"
PARTICIPANTS = "Name,Email\nZoë,zoe@example.org\nBo,bo at example"


@pytest.fixture
def run_command(app, tmp_path):
    def run_with_file(command, content, *options):
        path = tmp_path / "file"
        path.write_text(content, encoding="utf-8")
        return app.test_cli_runner().invoke(args=[command, str(path), *options])

    return run_with_file


def test_each_row_is_printed_with_its_action_and_values(run_command):
    result = run_command("import-participants", PARTICIPANTS)

    assert result.stdout.splitlines() == [
        'line 2: add name="Zoë" email="zoe@example.org" role="attendee"',
        'line 3: skip name="Bo" (invalid email: "bo at example")',
    ]
    assert (result.exit_code, count_rows(User)) == (0, 1)


def test_unread_columns_are_named(event, run_command):
    content = "Title,Day,Time,Speaker 1,Speaker 2\nYoga,1,14:00-15:00,Ada Obi,Bo Ek"

    result = run_command("import-programme", content)

    assert 'Columns not read: "Speaker 1", "Speaker 2".' in result.stderr


def test_a_dry_run_writes_nothing(run_command):
    result = run_command("import-participants", PARTICIPANTS, "--dry-run")

    assert (result.exit_code, count_rows(User)) == (0, 0)


@pytest.mark.parametrize(
    ("command", "content", "expected_message"),
    [
        ("import-participants", "Name,Phone\nAda,123", "Missing column: email"),
        ("import-participants", "Name,Email\nAda,none", "Every row was skipped"),
        ("import-participants", "x" * (MAX_UPLOAD_BYTES + 1), "exceeds"),
        ("import-programme", "Title,Start\nYoga,10:00", "Event not found"),
    ],
    ids=["missing column", "no usable row", "too large", "no event"],
)
def test_a_refusal_names_its_cause_and_exits_non_zero(
    run_command, command, content, expected_message
):
    result = run_command(command, content)

    assert result.exit_code == 1
    assert expected_message in result.stderr


@pytest.mark.parametrize(("options", "expected_seat_count"), [([], 1), (["--release-seats"], 0)])
def test_seats_are_released_only_on_request(
    event, client, run_command, options, expected_seat_count
):
    yoga = WorkshopFactory(title="Yoga")
    for workshop in (yoga, WorkshopFactory(start=get_event_time("14:00"))):
        client.post(f"/sessions/{workshop.id}/reservation")

    run_command("import-programme", "Title,Day,Time\nYoga,1,14:00-15:00", *options)

    assert reload_row(yoga).reserved_count == expected_seat_count


@pytest.mark.parametrize(
    ("command", "file_name", "expected_totals"),
    [
        ("import-participants", "participants.csv", "add 3, update 0, skip 1"),
        ("import-programme", "programme.csv", "add 3, update 0, skip 0"),
        ("import-programme", "schedule.json", "add 1, update 0, skip 0"),
    ],
)
def test_the_documented_examples_import(event, run_command, command, file_name, expected_totals):
    result = run_command(command, (EXAMPLES_DIRECTORY / file_name).read_text(encoding="utf-8"))

    assert expected_totals in result.stderr
