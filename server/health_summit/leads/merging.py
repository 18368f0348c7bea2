"""Applies an edit that may have been made on an outdated copy of the lead."""

from collections.abc import Mapping
from typing import Any

from health_summit.leads.models import MAX_NOTE_LENGTH, Lead


def merge_notes(current: str, base: str, edited: str) -> str:
    """Apply the change from `base` to `edited` to `current`.

    The only text removed from `current` is `base`, which the editor saw and replaced.
    """
    if edited in (base, current):
        return current
    # The surrounding newlines restrict matches to whole lines.
    current_lines, base_lines, edited_lines = (f"\n{note}\n" for note in (current, base, edited))
    if base and base_lines in current_lines:
        return current_lines.replace(base_lines, edited_lines, 1).strip()
    if edited_lines in current_lines:
        return current
    return f"{current}\n{edited}".strip()


def apply_changes(lead: Lead, changes: Mapping[str, Any]) -> None:
    """Apply `changes`, as loaded by `LeadChangesSchema`, to the locked `lead`."""
    if "note" in changes:
        merged_note = merge_notes(lead.note, changes["base_note"], changes["note"])
        if len(merged_note) <= MAX_NOTE_LENGTH:
            lead.note = merged_note
        else:
            lead.overflow_notes = [*lead.overflow_notes, changes["note"]]
    if "rating" in changes:
        lead.rating = changes["rating"]
    kept_tags = [tag for tag in lead.tags if tag not in changes["removed_tags"]]
    lead.tags = list(dict.fromkeys([*kept_tags, *changes["added_tags"]]))
