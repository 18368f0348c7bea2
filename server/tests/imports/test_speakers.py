import pytest

from health_summit.accounts.models import User
from health_summit.programme.service import list_sessions
from tests.imports.support import import_programme, list_outcomes
from tests.support.clock import DEFAULT_TIME
from tests.support.database import count_rows
from tests.support.factories import UserFactory

pytestmark = pytest.mark.usefixtures("event")


def import_talk(speakers, emails=""):
    header = "Title,Day,Time,Speakers,Speaker emails"
    return import_programme(f'{header}\nSleep,1,11:00-12:00,"{speakers}","{emails}"')


def list_speakers():
    return list_sessions()[0].speakers


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("Ada Obi, Bo Ek & Cy Lam", ["Ada Obi", "Bo Ek", "Cy Lam"]),
        ("Obi, Ada; Ek, Bo", ["Obi, Ada", "Ek, Bo"]),
        ("Obi, Ada", ["Obi, Ada"]),
        ("Obi, Ada M. <ada@example.org>", ["Obi, Ada M."]),
        ("ada@example.org, bo@example.org", ["ada", "bo"]),
        ("Moderator: Ada Obi; Speakers: Bo Ek", ["Ada Obi", "Bo Ek"]),
        ("Ada Obi, DO, FACP, Bo Ek", ["Ada Obi, DO, FACP", "Bo Ek"]),
        ("Ada Obi, MD and Bo Ek", ["Ada Obi, MD", "Bo Ek"]),
        ("Ada Obi (Vita, Leeds), Bo Ek", ["Ada Obi", "Bo Ek"]),
        ("Ada Obi\nAda Obi", ["Ada Obi"]),
        ("TBA", []),
    ],
)
def test_a_cell_is_split_into_speakers(text, expected_names):
    import_talk(text)

    assert [user.name for user in list_speakers()] == expected_names


def test_an_unknown_speaker_is_created_without_an_address():
    import_talk("Ada Obi")

    assert [(user.email, user.role) for user in list_speakers()] == [(None, "speaker")]


@pytest.mark.parametrize(
    "cells", [["Dr. ada obi"], ["A. Obi <Ada@example.org>"], ["A. Obi", "ada@example.org"]]
)
def test_a_participant_is_linked_by_name_or_address(cells):
    user = UserFactory(name="Ada Obi", email="ada@example.org")

    import_talk(*cells)

    assert list_speakers() == [user]


def test_neither_of_two_namesakes_is_linked():
    UserFactory.create_batch(2, name="Ada Obi")

    rows = import_talk("Ada Obi")

    assert list_outcomes(rows) == ["add ambiguous_speaker speaker_without_email"]
    assert list_speakers()[0].email is None


def test_a_later_file_adds_the_address():
    import_talk("Ada Obi")

    rows = import_talk("Ada Obi", "ada@example.org")

    assert list_outcomes(rows) == ["update email_added_to_speaker"]
    assert (list_speakers()[0].email, count_rows(User)) == ("ada@example.org", 1)


def test_a_speaker_who_changed_their_name_stays_linked():
    import_talk("Ada Obi")
    list_speakers()[0].name = "Adaeze Obi-Ek"

    rows = import_talk("Ada Obi")

    assert (rows[0].action, count_rows(User)) == ("unchanged", 1)


def test_a_deleted_speaker_is_not_brought_back():
    import_talk("Ada Obi")
    speaker = list_speakers()[0]
    speaker.name, speaker.deleted_at = "Deleted participant", DEFAULT_TIME

    rows = import_talk("Ada Obi")

    assert list_outcomes(rows) == ["unchanged deleted_speaker"]
    assert count_rows(User) == 1
