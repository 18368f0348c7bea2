"""Decides which participants to add and update."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from functools import partial
from typing import Any
from uuid import uuid4

from health_summit.accounts.models import Role
from health_summit.core.shared_lists import SharedList, invalidate_list
from health_summit.imports.files.record import Record
from health_summit.imports.files.text import normalize_name
from health_summit.imports.participants.rows import ParticipantRow, read_participant
from health_summit.imports.report import Action, Note, NoteCode, Plan, RowError, RowResult
from health_summit.imports.users import (
    DeletedEmails,
    UserValues,
    insert_users,
    list_users,
    update_users,
)
from health_summit.realtime.emit import emit_after_commit, get_user_room


def plan_participants(records: Iterable[Record]) -> Plan:
    results, rows = [], []
    for record in records:
        results.append(record.result)
        try:
            rows.append(read_participant(record))
        except RowError as error:
            record.result.skip(error.note)

    users = list_users()
    users_by_email = {user.email: user for user in users if user.email}
    rows_by_email = select_address_owners(rows, users_by_email)
    mark_registered_absentees(results, users_by_email.keys() - rows_by_email.keys())
    new_rows = [row for email, row in rows_by_email.items() if email not in users_by_email]
    users_by_email |= match_speakers_without_email(new_rows, users)

    deleted_emails = DeletedEmails()
    new_users, changed_users = [], []
    for email, row in rows_by_email.items():
        user = users_by_email.get(email)
        if not (user and user.email) and email in deleted_emails:
            row.result.skip(Note(NoteCode.DELETED_EMAIL))
        elif user is None:
            new_users.append(plan_addition(row))
        elif (changed_user := plan_update(row, user)) != user:
            changed_users.append(changed_user)
    return Plan(results, partial(write_participants, new_users, changed_users))


def select_address_owners(
    rows: Sequence[ParticipantRow], users_by_email: Mapping[str, UserValues]
) -> dict[str, ParticipantRow]:
    """Keep one row per address: the registered person's, else a ticket's own, else the first."""

    def rank_row(row: ParticipantRow) -> tuple[bool, bool]:
        user = users_by_email.get(row.email)
        return user is None or user.name != row.profile["name"], row.uses_order_email

    owners: dict[str, ParticipantRow] = {}
    for row in sorted(rows, key=rank_row):
        owner = owners.setdefault(row.email, row)
        if owner is not row:
            is_same_person = owner.profile["name"] == row.profile["name"]
            code = NoteCode.DUPLICATE_OF_LINE if is_same_person else NoteCode.SHARES_EMAIL_WITH_LINE
            row.result.skip(Note(code, value=str(owner.result.line)))
    return owners


def mark_registered_absentees(results: Iterable[RowResult], unlisted_emails: set[str]) -> None:
    """Point out people who cancelled after an earlier import. An import removes nobody."""
    for result in results:
        has_cancelled = any(note.code is NoteCode.NOT_ATTENDING for note in result.notes)
        if has_cancelled and result.values["email"] in unlisted_emails:
            result.notes.append(Note(NoteCode.STILL_REGISTERED))


def match_speakers_without_email(
    new_rows: Sequence[ParticipantRow], users: Iterable[UserValues]
) -> dict[str, UserValues]:
    """Return, by new address, the speaker whose name is unique both in the file and here."""
    speakers_by_name = defaultdict(list)
    for user in users:
        if user.email is None:
            speakers_by_name[normalize_name(user.name)].append(user)
    if not speakers_by_name:
        return {}
    names_by_email = {row.email: normalize_name(row.profile["name"]) for row in new_rows}
    name_counts = Counter(names_by_email.values())
    return {
        email: speakers_by_name[name][0]
        for email, name in names_by_email.items()
        if name_counts[name] == 1 and len(speakers_by_name.get(name, ())) == 1
    }


def plan_addition(row: ParticipantRow) -> UserValues:
    role = row.role or Role.ATTENDEE
    row.result.action = Action.ADD
    row.result.values["role"] = role.value
    return UserValues(uuid4(), row.email, role=role, is_onboarded=False, **row.profile)


def plan_update(row: ParticipantRow, user: UserValues) -> UserValues:
    """Return `user` with the changes from `row` that an import may make."""
    stored = user._asdict()
    changes: dict[str, Any] = {
        name: value for name, value in row.profile.items() if value != stored[name]
    }
    if changes and user.is_onboarded:
        row.result.notes.append(Note(NoteCode.PROFILE_KEPT))
        changes = {}
    if row.role and row.role is not user.role:
        if user.role is Role.ATTENDEE:
            changes["role"] = row.role
        else:
            row.result.notes.append(Note(NoteCode.ROLE_KEPT))
    if user.email is None:
        row.result.notes.append(Note(NoteCode.EMAIL_ADDED_TO_SPEAKER))
        changes["email"] = row.email

    row.result.action = Action.UPDATE if changes else Action.UNCHANGED
    row.result.values["role"] = str(changes.get("role", user.role))
    row.result.previous_values = {name: str(stored[name] or "") for name in changes}
    return user._replace(**changes)


def write_participants(new_users: list[UserValues], changed_users: list[UserValues]) -> None:
    insert_users(new_users)
    if not changed_users:
        return
    # Last, because it locks rows that their owners may want to edit.
    update_users(changed_users)
    for name in (SharedList.DIRECTORY, SharedList.EXHIBITORS, SharedList.SESSIONS):
        invalidate_list(name)
    rooms = [get_user_room(user.id) for user in changed_users if user.is_onboarded]
    emit_after_commit("account:changed", {}, *rooms)
