"""Has one demo participant use every feature through the API."""

from io import BytesIO
from uuid import uuid4

from sqlalchemy import select

from dev.demo.logins import EXHIBITOR_EMAIL, ORGANIZER_EMAIL, SECOND_ATTENDEE_EMAIL
from health_summit.accounts.models import User
from health_summit.extensions import db
from health_summit.programme.models import Session
from tests.share_graphics.factories import upload_graphic
from tests.support.clients import ApiClient
from tests.support.clock import get_event_time


def create_client(email):
    return ApiClient(db.session.scalars(select(User).filter_by(email=email)).one())


def require_success(response):
    assert response.status_code < 300, response.text
    return response.get_json(silent=True)


def find_session_id(title):
    return db.session.scalars(select(Session.id).filter_by(title=title)).one()


def use_every_feature(client):
    for perform_step in (edit_account, join_sessions, meet_and_chat, meet_exhibitor, visit_desk):
        perform_step(client)


def edit_account(client):
    graphic_url = require_success(upload_graphic(client))["imageUrl"]
    photo = BytesIO(client.get(graphic_url).data)
    upload = require_success(client.post("/media", data={"file": (photo, "photo.jpg")}))
    require_success(client.patch("/me", json=upload | {"shareEmailWithExhibitors": True}))
    require_success(client.put("/me/push-token", json={"pushToken": "vendor-push-token"}))
    require_success(client.post("/auth/request", json={"email": client.user.email}))


def join_sessions(client):
    talk_path = f"/sessions/{find_session_id('Adding life to years')}"
    require_success(client.put(f"{talk_path}/rating", json={"stars": 5, "comment": "Useful"}))
    talk_path = f"/sessions/{find_session_id('Walking speed as a vital sign')}"
    require_success(client.post(f"{talk_path}/questions", json={"text": "Which distance?"}))
    full_workshop_id = find_session_id("Cooking for muscle and bone")
    require_success(client.put(f"/sessions/{full_workshop_id}/waitlist"))


def meet_and_chat(client):
    other_client = create_client(SECOND_ATTENDEE_EMAIL)
    request = {
        "inviteeId": str(other_client.user.id),
        "start": get_event_time("17:30", day=2).isoformat(),
        "place": "Lounge",
        "note": f"Best wishes, {client.user.name}",
    }
    meeting = require_success(client.post("/meetings", json=request))
    require_success(other_client.post(f"/meetings/{meeting['id']}/accept"))

    conversation = require_success(
        client.post("/conversations", json={"userId": str(other_client.user.id)})
    )
    message = {"id": str(uuid4()), "conversationId": conversation["id"], "text": "Hello"}
    assert "data" in client.connect_socket().emit("message:send", message)
    require_success(
        other_client.post(f"/messages/{message['id']}/reports", json={"reason": "spam"})
    )


def meet_exhibitor(client):
    staff_client = create_client(EXHIBITOR_EMAIL)
    exhibitor_id = staff_client.user.exhibitor_id
    require_success(client.post(f"/exhibitors/{exhibitor_id}/views"))
    require_success(client.put(f"/me/contact-holders/{exhibitor_id}"))
    require_success(staff_client.post("/reports/exports"))


def visit_desk(client):
    """Have an organizer print the badge, and preview an import that lists the participant."""
    organizer_client = create_client(ORGANIZER_EMAIL)
    user = client.user
    require_success(
        organizer_client.post("/organizer/badge-exports", json={"userId": str(user.id)})
    )
    participants = BytesIO(f"Name,Email\n{user.name},{user.email}\n".encode())
    require_success(
        organizer_client.post(
            "/organizer/imports?kind=participants", data={"file": (participants, "list.csv")}
        )
    )
