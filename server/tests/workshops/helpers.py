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


def has_seat(client, workshop):
    return str(workshop.id) in client.get("/me/schedule").json["reservedSessionIds"]
