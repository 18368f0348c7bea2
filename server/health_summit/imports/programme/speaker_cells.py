"""Reads the speakers that a row names."""

import re
from dataclasses import dataclass, replace

from health_summit.accounts.schemas import MAX_NAME_LENGTH
from health_summit.imports.files.record import Record, parse_email
from health_summit.imports.files.text import format_cell, normalize_words
from health_summit.imports.report import NoteCode, RowError
from health_summit.programme.organizer_schemas import MAX_SPEAKER_COUNT

MAX_CELL_LENGTH = 4000
LIST_SEPARATOR = re.compile(r"[;|\n]")
# Not inside parentheses, and not before a degree: "Ada Obi, MD (Clinic, Leeds)" is one person.
PROSE_SEPARATOR = re.compile(
    r"(?:,| & | / | and )(?![^(]*\))"
    r"(?! ?(?:M\.?D|Ph\.?D|DO|DDS|DPT|DrPH|DPhil|PharmD|MPH|MSc?|BSc|MBA|MBBS|NP|RN|RD"
    r"|FA(?:AN|AP|CC|CP|CS|HA)|FESC|[FM]RC[PS]|Jr|Sr)\b)"
)
# "Obi, Ada" or "Obi, Ada M." is one person.
INVERTED_NAME = re.compile(r"[^\s,@]+, [^\s,@]+( \w\.)?( [<(][^,]*[>)])?")
ROLE_LABEL = re.compile(r"^\s*(chair|host|moderator|panell?ist|speaker)s?:", re.IGNORECASE)
EMAIL = re.compile(r"[^\s<>(),;|]+@[^\s<>(),;|]+\.\w+")
PARENTHESES = re.compile(r"\([^()]*\)|<\s*>")
PLACEHOLDERS = {"", "tba", "tbc", "tbd", "n a", "n n", "none"}


@dataclass(frozen=True)
class SpeakerReference:
    """A speaker as the file names them: by name, by address or by both."""

    name: str
    email: str | None = None
    bio: str = ""


def read_speakers(record: Record) -> list[SpeakerReference]:
    cell = record.get_cell("speakers")
    speakers = cell if isinstance(cell, list) else parse_speakers(format_cell(cell))
    speakers = attach_emails(speakers, record.get_text("speaker_emails"))
    if len(speakers) > MAX_SPEAKER_COUNT:
        raise RowError(NoteCode.TOO_MANY_SPEAKERS, "speakers", MAX_SPEAKER_COUNT)
    if any(len(speaker.name) > MAX_NAME_LENGTH for speaker in speakers):
        raise RowError(NoteCode.VALUE_TOO_LONG, "speakers", MAX_NAME_LENGTH)
    return speakers


def parse_speakers(text: str) -> list[SpeakerReference]:
    if len(text) > MAX_CELL_LENGTH:
        raise RowError(NoteCode.VALUE_TOO_LONG, "speakers", MAX_CELL_LENGTH)
    is_list = LIST_SEPARATOR.search(text) or INVERTED_NAME.fullmatch(text)
    separator = LIST_SEPARATOR if is_list else PROSE_SEPARATOR
    speakers = map(parse_speaker, separator.split(text))
    return [
        speaker
        for speaker in speakers
        if speaker.email or normalize_words(speaker.name) not in PLACEHOLDERS
    ]


def parse_speaker(text: str) -> SpeakerReference:
    """Read "Name", "address", "Name <address>" or "Name (address or affiliation)"."""
    text = ROLE_LABEL.sub("", text)
    match = EMAIL.search(text)
    name = " ".join(PARENTHESES.sub("", EMAIL.sub("", text)).split())
    return SpeakerReference(name, parse_email(match[0], "speakers") if match else None)


def attach_emails(speakers: list[SpeakerReference], text: str) -> list[SpeakerReference]:
    """Give `speakers` the addresses in `text`, in order, if there is one for each."""
    emails = [parse_email(part, "speaker_emails") for part in re.split(r"[\s,;|]+", text) if part]
    if not speakers:
        return [SpeakerReference("", email) for email in emails]
    if len(emails) != len(speakers):
        return speakers
    return [replace(speaker, email=email) for speaker, email in zip(speakers, emails, strict=True)]
