from sqlalchemy import text

from health_summit.extensions import db
from health_summit.workshops.seats import SEATS_LOCK_KEY
from tests.support.clients import ApiClient
from tests.support.factories import UserFactory


def create_clients(count):
    return [ApiClient(user) for user in UserFactory.create_batch(count)]


def reserve_seat(client, workshop):
    return client.post(f"/sessions/{workshop.id}/reservation")


def cancel_seat(client, workshop):
    return client.delete(f"/sessions/{workshop.id}/reservation")


def join_waitlist(client, workshop):
    return client.put(f"/sessions/{workshop.id}/waitlist")


def count_seat_locks(*, granted):
    query = text("""
        SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database
        WHERE datname = current_database()
            AND locktype = 'advisory' AND objid = :key AND granted = :granted
    """)
    return db.session.scalar(query, {"key": SEATS_LOCK_KEY, "granted": granted})


def has_seat(client, workshop):
    return str(workshop.id) in client.get("/me/schedule").json["reservedSessionIds"]
