"""Normalizes cell values."""

import re
import unicodedata
from datetime import datetime, time

from charset_normalizer import from_bytes

from health_summit.imports.report import ImportRefusedError

# Control characters other than whitespace, lone surrogates, zero-width spaces and direction marks.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b\u202a-\u202e\ufeff\ud800-\udfff]")
SPREADSHEET_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"}
EXPONENT_NOTATION = re.compile(r"\d(\.\d+)?E[+-]\d\d", re.IGNORECASE)
WORD = re.compile(r"[^\W_]+")
HONORIFIC_WORDS = ("dr", "prof", "med", "mr", "mrs", "ms", "mx")
HONORIFICS = re.compile(rf"^(({'|'.join(HONORIFIC_WORDS)}) )+")


def decode_text(content: bytes) -> str:
    # Unrestricted, the detector reads short Western files as cp1250, which corrupts "ñ".
    # At its default threshold, it refuses files with many typographic symbols.
    matches = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"], threshold=0.5)
    # `best()` can rank cp1252 above valid UTF-8, which garbles every accent.
    match = max(matches, key=lambda candidate: candidate.multi_byte_usage, default=None)
    if match is None:
        raise build_unreadable_error()
    return str(match)


def build_unreadable_error() -> ImportRefusedError:
    return ImportRefusedError(
        "import_unreadable",
        "The file is neither XLSX nor text in UTF-8, UTF-16 or Windows-1252; "
        "save it as XLSX or as CSV UTF-8.",
    )


def format_cell(value: object) -> str:
    """Return a CSV, XLSX or JSON `value` as trimmed NFC text that PostgreSQL can store."""
    if value is None:
        return ""
    if isinstance(value, datetime) and value.time() == time.min:
        value = value.date()
    text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", str(value))).strip()
    return "" if text in SPREADSHEET_ERRORS else text.replace("\r\n", "\n")


def normalize_words(text: str) -> str:
    """Return the words of `text` in lower case, without punctuation, for comparing."""
    return " ".join(WORD.findall(unicodedata.normalize("NFKC", text).casefold()))


def normalize_name(name: str) -> str:
    """Return the key under which two spellings of a person's `name` are equal."""
    return HONORIFICS.sub("", normalize_words(name)) or name


def normalize_number(text: str) -> str:
    """Rewrite full-width digits, and a spreadsheet's "4.5E+01", as plain digits."""
    text = unicodedata.normalize("NFKC", text)
    return f"{float(text):g}" if EXPONENT_NOTATION.fullmatch(text) else text


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1].rstrip() + "…"
