"""What an import does, or would do, with each row."""

from collections import Counter
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from enum import StrEnum, auto
from uuid import UUID

from health_summit.errors import ApiError


class ImportRefusedError(ApiError):
    """The file as a whole cannot be imported. The app words `code` with `details`."""

    status = 422

    def __init__(self, code: str, message: str, **details: object) -> None:
        super().__init__(code, message, details=details)


class Action(StrEnum):
    ADD = auto()
    UPDATE = auto()
    SKIP = auto()
    UNCHANGED = auto()


class NoteCode(StrEnum):
    # Reasons for skipping a row.
    MISSING_VALUE = auto()
    INVALID_EMAIL = auto()
    INVALID_DATE = auto()
    INVALID_TIME = auto()
    INVALID_DURATION = auto()
    INVALID_CAPACITY = auto()
    VALUE_TOO_LONG = auto()
    MORE_CELLS_THAN_COLUMNS = auto()
    NOT_ATTENDING = auto()
    SHARES_EMAIL_WITH_LINE = auto()
    DUPLICATE_OF_LINE = auto()
    DELETED_EMAIL = auto()
    OUTSIDE_THE_EVENT = auto()
    TIME_NEEDS_AM_OR_PM = auto()
    END_NOT_AFTER_START = auto()
    CANCELLED_SESSION = auto()
    CAPACITY_BELOW_RESERVED = auto()
    TOO_MANY_SPEAKERS = auto()
    # Remarks on a row.
    STILL_REGISTERED = auto()
    VALUE_TRUNCATED = auto()
    UNKNOWN_ROLE = auto()
    UNKNOWN_STATUS = auto()
    ORGANIZER_ROLE_NOT_GRANTED = auto()
    ROLE_KEPT = auto()
    PROFILE_KEPT = auto()
    EMAIL_ADDED_TO_SPEAKER = auto()
    DEFAULT_CAPACITY = auto()
    SPEAKER_WITHOUT_EMAIL = auto()
    AMBIGUOUS_SPEAKER = auto()
    DELETED_SPEAKER = auto()
    SEATS_LOST = auto()
    # Remarks on the file.
    SHEETS_IGNORED = auto()
    SESSIONS_NOT_IN_FILE = auto()
    SEATS_CHANGED_SINCE_PREVIEW = auto()


@dataclass(frozen=True, slots=True)
class Note:
    """A reason or a remark. `field` names the column concerned, and `value` what it is about."""

    code: NoteCode
    field: str = ""
    value: str = ""


class RowError(Exception):
    """The row cannot be imported; `note` says why."""

    MAX_QUOTED_LENGTH = 80

    def __init__(self, code: NoteCode, field_name: str = "", value: object = "") -> None:
        super().__init__(code)
        self.note = Note(code, field_name, str(value)[: self.MAX_QUOTED_LENGTH])


@dataclass(slots=True)
class RowResult:
    line: int
    action: Action = Action.SKIP
    # The values read, and for an update the stored values that they replace, by field name.
    values: dict[str, str] = field(default_factory=dict)
    previous_values: dict[str, str] = field(default_factory=dict)
    notes: list[Note] = field(default_factory=list)

    def skip(self, reason: Note) -> None:
        self.action = Action.SKIP
        self.notes = [reason]


@dataclass
class Plan:
    """The outcome for each row. Nothing is written until `write` is called."""

    rows: list[RowResult]
    write: Callable[[], None]
    notes: list[Note] = field(default_factory=list)
    # Seats that a move would release because they come to overlap another.
    lost_reservation_ids: set[UUID] = field(default_factory=set)


def count_actions(rows: Iterable[RowResult]) -> dict[str, int]:
    counts = Counter(row.action for row in rows)
    return {action: counts[action] for action in Action}
