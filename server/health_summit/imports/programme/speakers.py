"""Links the speakers that a file names to users."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import Role
from health_summit.accounts.schemas import MAX_BIO_LENGTH, MAX_NAME_LENGTH
from health_summit.core.hashing import compute_keyed_hash
from health_summit.extensions import db
from health_summit.imports.files.text import normalize_name, truncate_text
from health_summit.imports.models import ImportedSpeaker
from health_summit.imports.programme.speaker_cells import SpeakerReference
from health_summit.imports.report import Note, NoteCode
from health_summit.imports.users import (
    DeletedEmails,
    UserValues,
    insert_users,
    list_users,
    update_users,
)


class SpeakerResolver:
    """Resolves references in memory. `write_users` stores the users that they need."""

    def __init__(self) -> None:
        self.users_by_id = {user.id: user for user in list_users()}
        self.ids_by_email = {user.email: user.id for user in self.users_by_id.values()}
        self.ids_by_name = defaultdict(list)
        for user in self.users_by_id.values():
            self.ids_by_name[normalize_name(user.name)].append(user.id)
        self.ids_by_hash = {
            link.reference_hash: link.user_id
            for link in db.session.scalars(select(ImportedSpeaker))
        }
        self.deleted_emails = DeletedEmails()
        self.new_ids: set[UUID] = set()
        self.ids_given_email: set[UUID] = set()

    def resolve_speaker(
        self, speaker: SpeakerReference, current_ids: Collection[UUID], notes: list[Note]
    ) -> UserValues | None:
        """Return the user for `speaker`, or None for a deleted one. Remarks go to `notes`."""
        name = normalize_name(speaker.name)
        reference_hash = compute_keyed_hash(speaker.email or name)
        namesake_ids = self.ids_by_name.get(name, [])
        if speaker.email:
            user_id = self.ids_by_email.get(speaker.email)
        else:
            user_id = next((each for each in namesake_ids if each in current_ids), None)
        user_id = user_id or self.ids_by_hash.get(reference_hash)

        if user_id is None and not (speaker.email and speaker.email in self.deleted_emails):
            user_id = self.select_namesake(speaker, namesake_ids, notes) or self.add_user(speaker)
        if user_id is None or user_id not in self.users_by_id:
            notes.append(Note(NoteCode.DELETED_SPEAKER, value=speaker.name))
            return None
        self.ids_by_hash[reference_hash] = user_id
        user = self.users_by_id[user_id]
        if speaker.email and user.email is None:
            user = self.users_by_id[user_id] = user._replace(email=speaker.email)
            self.ids_given_email.add(user_id)
        if user.email is None:
            notes.append(Note(NoteCode.SPEAKER_WITHOUT_EMAIL, value=user.name))
        return user

    def select_namesake(
        self, speaker: SpeakerReference, namesake_ids: list[UUID], notes: list[Note]
    ) -> UUID | None:
        namesakes = [self.users_by_id[user_id] for user_id in namesake_ids]
        if speaker.email:
            # A namesake who has another address is another person.
            candidates = [user for user in namesakes if user.email is None]
        else:
            candidates = [user for user in namesakes if user.role is Role.SPEAKER] or namesakes
        if len(candidates) > 1:
            notes.append(Note(NoteCode.AMBIGUOUS_SPEAKER, value=speaker.name))
        return candidates[0].id if len(candidates) == 1 else None

    def add_user(self, speaker: SpeakerReference) -> UUID:
        name = speaker.name or (speaker.email or "").partition("@")[0][:MAX_NAME_LENGTH]
        bio = truncate_text(speaker.bio, MAX_BIO_LENGTH)
        user = UserValues(uuid4(), speaker.email, name, bio=bio, role=Role.SPEAKER)
        self.users_by_id[user.id] = user
        self.ids_by_name[normalize_name(name)].append(user.id)
        self.new_ids.add(user.id)
        return user.id

    def write_users(self) -> None:
        insert_users([self.users_by_id[user_id] for user_id in self.new_ids])
        update_users([self.users_by_id[user_id] for user_id in self.ids_given_email])
        links = [{"reference_hash": key, "user_id": id_} for key, id_ in self.ids_by_hash.items()]
        if links:
            statement = insert(ImportedSpeaker)
            db.session.execute(
                statement.on_conflict_do_update(
                    index_elements=[ImportedSpeaker.reference_hash],
                    set_={"user_id": statement.excluded.user_id},
                ),
                links,
            )
