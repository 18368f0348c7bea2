"""Sessions. One without named speakers gets generated ones in turn."""

from itertools import cycle, islice

from dev.demo.context import Demo
from dev.demo.tables import read_table, split_cell
from health_summit.accounts.models import Role
from health_summit.extensions import db
from health_summit.programme.models import Session, SessionSpeaker, SessionType

SPEAKER_COUNT_BY_TYPE = {SessionType.PANEL: 3, SessionType.BREAK: 0}


def seed_programme(demo: Demo) -> None:
    named_people = {row["name"] for row in read_table("people")}
    generated_speakers = cycle(
        user
        for user in demo.users.values()
        if user.role is Role.SPEAKER and user.name not in named_people
    )
    for row in read_table("sessions"):
        day = int(row["day"])
        session_type = SessionType(row["type"])
        speakers = [demo.users[name] for name in split_cell(row["speakers"])] or list(
            islice(generated_speakers, SPEAKER_COUNT_BY_TYPE.get(session_type, 1))
        )
        demo.sessions[row["title"]] = Session(
            day=day,
            start=demo.get_time(day, row["start"]),
            end=demo.get_time(day, row["end"]),
            type=session_type,
            title=row["title"],
            description=row["description"],
            room=row["room"],
            track=row["track"],
            capacity=int(row["capacity"]) if row["capacity"] else None,
            speaker_links=[
                SessionSpeaker(user=user, order=index) for index, user in enumerate(speakers)
            ],
        )
    db.session.add_all(demo.sessions.values())
