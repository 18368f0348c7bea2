import gzip
import json

from tests.support.clients import get_error
from tests.support.database import record_queries
from tests.support.factories import SessionFactory, UserFactory, WorkshopFactory
from tests.workshops.helpers import reserve_seat


def list_starred_ids(client):
    return [item["sessionId"] for item in client.get("/me/schedule").json["items"]]


def test_speaker_appears_with_public_fields_only(client):
    SessionFactory(speakers=[UserFactory(onboarded_at=None)])

    (speaker,) = client.get("/sessions").json[0]["speakers"]

    assert set(speaker) == {"id", "name", "title", "company", "photoUrl", "role", "bio"}


def test_unchanged_agenda_answers_304(client):
    etag = client.get("/sessions").headers["ETag"]

    assert client.get("/sessions", headers={"If-None-Match": etag}).status_code == 304


def test_agenda_is_compressed_on_request(client):
    SessionFactory()

    response = client.get("/sessions", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data)) == client.get("/sessions").json


def test_cached_agenda_reads_no_session_rows(client):
    SessionFactory()
    client.get("/sessions")

    with record_queries() as statements:
        client.get("/sessions")

    assert [statement for statement in statements if "FROM sessions" in statement] == []


def test_speaker_profile_change_reaches_the_cached_agenda(client, user):
    SessionFactory(speakers=[user])
    client.get("/sessions")

    client.patch("/me", json={"name": "Renamed"})

    assert client.get("/sessions").json[0]["speakers"][0]["name"] == "Renamed"


def test_repeated_star_is_stored_once(client):
    session = SessionFactory()

    client.put(f"/me/schedule/{session.id}")
    client.put(f"/me/schedule/{session.id}")

    assert list_starred_ids(client) == [str(session.id)]


def test_star_can_be_removed(client):
    session = SessionFactory()
    client.put(f"/me/schedule/{session.id}")

    client.delete(f"/me/schedule/{session.id}")

    assert list_starred_ids(client) == []


def test_reserved_workshop_keeps_its_star(client):
    workshop = WorkshopFactory()
    reserve_seat(client, workshop)

    assert get_error(client.delete(f"/me/schedule/{workshop.id}")) == (409, "seat_reserved")
