from tests.support.clients import ApiClient
from tests.support.clock import get_event_time
from tests.support.factories import UserFactory


class MemberClient(ApiClient):
    """Calls the API as a new user who has joined networking."""

    def __init__(self, **attributes):
        super().__init__(UserFactory(**{"networking_opt_in": True} | attributes))
        self.user_id = str(self.user.id)

    def request_meeting(self, invitee, local_time="13:00", day=1, **fields):
        start = get_event_time(local_time, day).isoformat()
        body = {"inviteeId": invitee.user_id, "start": start, "place": "Lounge"}
        return self.post("/meetings", json=body | fields)

    def update_meeting(self, meeting, action):
        return self.post(f"/meetings/{meeting['id']}/{action}")

    def book_meeting(self, invitee, local_time="13:00"):
        """Request a meeting, let `invitee` accept it, and return it."""
        meeting = self.request_meeting(invitee, local_time).json
        return invitee.update_meeting(meeting, "accept").json

    def list_statuses(self):
        return [meeting["status"] for meeting in self.get("/meetings").json]

    def get_options(self, invitee):
        return self.get(f"/people/{invitee.user_id}/meeting-options")

    def list_free_starts(self, invitee):
        return [slot["start"] for slot in self.get_options(invitee).json["slots"]]
