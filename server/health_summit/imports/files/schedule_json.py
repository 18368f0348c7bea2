"""Reads the schedule.json of pretalx and frab."""

import json
from collections.abc import Iterator
from typing import Any

from health_summit.imports.files.table import Row, Table, collect_rows
from health_summit.imports.files.text import format_cell
from health_summit.imports.programme.speaker_cells import SpeakerReference
from health_summit.imports.report import ImportRefusedError

# Keys of an event that are also column headers of the programme importer.
PLAIN_KEYS = ("title", "date", "start", "duration", "room", "track", "type")


def read_schedule_json(text: str) -> Table:
    """Return one row per event. A row's line is its position in the file, counted from 1."""
    try:
        events = iterate_events(json.loads(text))
        rows = collect_rows(Row(line, list_cells(event)) for line, event in enumerate(events, 1))
    except json.JSONDecodeError as error:
        raise ImportRefusedError(
            "import_malformed_json",
            f"The JSON is invalid at line {error.lineno}: {error.msg}.",
            line=error.lineno,
        ) from None
    except (AttributeError, KeyError, RecursionError, TypeError, ValueError):
        raise ImportRefusedError(
            "import_not_a_schedule",
            "The JSON is not a pretalx or frab schedule: expected lists of events, each with a "
            "list of persons, under schedule.conference.days[].rooms.",
        ) from None
    return Table([*PLAIN_KEYS, "id", "description", "speakers"], rows, has_fixed_columns=True)


def iterate_events(document: Any) -> Iterator[dict[str, Any]]:
    for day in document["schedule"]["conference"]["days"]:
        for room, events in (day["rooms"] or {}).items():
            yield from ({"room": room} | event for event in events)


def list_cells(event: dict[str, Any]) -> list[object]:
    paragraphs = dict.fromkeys(format_cell(event.get(key)) for key in ("abstract", "description"))
    speakers = [
        SpeakerReference(
            name=format_cell(person.get("public_name") or person.get("name")),
            bio=format_cell(person.get("biography")),
        )
        for person in event.get("persons") or []
    ]
    return [
        *(event.get(key) for key in PLAIN_KEYS),
        event.get("guid") or event.get("id"),
        "\n\n".join(filter(None, paragraphs)),
        [speaker for speaker in speakers if speaker.name],
    ]
