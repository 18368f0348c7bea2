"""Reads a participant from a row."""

from dataclasses import dataclass

from health_summit.accounts import schemas as limits
from health_summit.accounts.models import Role
from health_summit.imports.files.columns import ColumnSpec
from health_summit.imports.files.record import Record, parse_email
from health_summit.imports.files.text import HONORIFIC_WORDS, normalize_words, truncate_text
from health_summit.imports.report import NoteCode, RowError, RowResult

COLUMN_SPEC = ColumnSpec(
    headers_by_field={
        "email": "attendee email, ticket email, participant email, guest email, email, "
        "email address, work email, mail, e-mail-adresse, courriel",
        "order_email": "order email, buyer email, email",
        "name": "attendee name, ticket full name, full name, name, participant name, "
        "guest name, participant, attendee",
        "first_name": "attendee first name, ticket first name, attendee name given name, "
        "first name, given name, forename, first, vorname, prénom",
        "last_name": "attendee last name, ticket last name, attendee name family name, "
        "last name, family name, surname, last, nachname, nom",
        "title": "ticket job title, job title, position, job, profession, title",
        "company": "ticket company name, company, company name, organisation, organization, "
        "institution, affiliation, employer, firma, unternehmen",
        "bio": "bio, biography",
        "role": "role, participant type, attendee type, rolle",
        "status": "attendee status, approval status, void status, ticket status, status, "
        "registration status, order status, rsvp",
    },
    required_groups=[("email", "order_email"), ("name", "first_name", "last_name")],
)

ATTENDING_STATUSES = {
    *("", "attending", "checked in", "going", "yes", "approved", "accepted", "confirmed"),
    *("registered", "paid", "free", "complete", "completed", "valid", "active"),
}
NOT_ATTENDING_STATUSES = {
    *("not attending", "not going", "no", "declined", "rejected", "denied", "deleted"),
    *("cancelled", "canceled", "refunded", "expired", "void", "voided", "transferred"),
    *("invited", "pending", "pending approval", "approval pending", "waitlist", "waitlisted"),
    *("waiting list", "storniert", "abgesagt", "abgelaufen"),
}
ROLES_BY_WORD = {role.value: role for role in Role} | {
    "participant": Role.ATTENDEE,
    "delegate": Role.ATTENDEE,
    "guest": Role.ATTENDEE,
    "presenter": Role.SPEAKER,
    "panelist": Role.SPEAKER,
    "exhibitor staff": Role.EXHIBITOR,
    "organiser": Role.ORGANIZER,
}


@dataclass(slots=True)
class ParticipantRow:
    result: RowResult
    email: str
    uses_order_email: bool
    # The non-empty values among name, title, company and bio.
    profile: dict[str, str]
    role: Role | None


def read_participant(record: Record) -> ParticipantRow:
    """Return the participant in `record`, or raise `RowError`."""
    name = read_name(record)
    own_email = record.get_text("email")
    email_text = own_email or record.get_text("order_email")
    values = record.result.values
    values["name"] = truncate_text(name, limits.MAX_NAME_LENGTH)

    record.require_aligned_cells()
    if not email_text:
        raise RowError(NoteCode.MISSING_VALUE, "email")
    email = values["email"] = parse_email(email_text, "email")
    require_attendance(record)
    if not name:
        raise RowError(NoteCode.MISSING_VALUE, "name")
    if len(name) > limits.MAX_NAME_LENGTH:
        raise RowError(NoteCode.VALUE_TOO_LONG, "name", limits.MAX_NAME_LENGTH)

    cells = {
        "name": name,
        "title": read_job_title(record),
        "company": record.get_bounded_text("company", limits.MAX_COMPANY_LENGTH),
        "bio": record.get_bounded_text("bio", limits.MAX_BIO_LENGTH, is_multiline=True),
    }
    profile = {field_name: text for field_name, text in cells.items() if text}
    values |= profile
    return ParticipantRow(record.result, email, not own_email, profile, read_role(record))


def read_name(record: Record) -> str:
    name, first_name = record.get_text("name"), record.get_text("first_name")
    if record.indexes["last_name"] is None and not contains_words(name, first_name):
        # Beside "First name" alone, "Name" holds the family name.
        return f"{first_name} {name}".strip()
    last_name = record.get_text("last_name")
    if record.indexes["first_name"] is None and not contains_words(name, last_name):
        # Beside "Surname" alone, "Name" holds the given name.
        return f"{name} {last_name}".strip()
    return name or f"{first_name} {last_name}".strip()


def contains_words(text: str, words: str) -> bool:
    return set(words.split()) <= set(text.split())


def read_job_title(record: Record) -> str:
    """Return an empty string for "Dr." or "Ms", which many lists hold under "Title"."""
    title = record.get_bounded_text("title", limits.MAX_TITLE_LENGTH)
    is_honorific = all(word in HONORIFIC_WORDS for word in normalize_words(title).split())
    return "" if is_honorific else title


def require_attendance(record: Record) -> None:
    text = record.get_text("status")
    status = normalize_words(text)
    if status in NOT_ATTENDING_STATUSES:
        raise RowError(NoteCode.NOT_ATTENDING, "status", text)
    if status not in ATTENDING_STATUSES:
        record.add_note(NoteCode.UNKNOWN_STATUS, "status", text)


def read_role(record: Record) -> Role | None:
    text = record.get_text("role")
    if not text:
        return None
    role = ROLES_BY_WORD.get(normalize_words(text).removesuffix("s"))
    if role is None:
        record.add_note(NoteCode.UNKNOWN_ROLE, "role", text)
    elif role is Role.ORGANIZER:
        # Registration forms let people type their own role.
        record.add_note(NoteCode.ORGANIZER_ROLE_NOT_GRANTED)
        return None
    return role
