"""Finds values of the demo event, with which a generated request gets past 404 and 422."""

from datetime import timedelta

from flask import current_app
from sqlalchemy import select, text

from dev.clock import DEMO_START_TIME
from health_summit.accounts.models import User
from health_summit.core.schemas import convert_to_camel_case
from health_summit.extensions import db

TABLES_BY_NAME_SUFFIX = {
    "categoryid": ["categories"],
    "conversationid": ["conversations"],
    "exhibitorid": ["exhibitors"],
    "exportid": ["lead_exports", "badge_exports"],
    "jobid": ["import_jobs"],
    "leadid": ["leads"],
    "mediaid": ["media"],
    "meetingid": ["meetings"],
    "messageid": ["messages"],
    "optionid": ["poll_options"],
    "passkeyid": ["passkeys"],
    "pollid": ["polls"],
    "questionid": ["questions"],
    "sessionid": ["sessions"],
    "userid": ["users"],
    "speakerid": ["users"],
    "staffid": ["users"],
    "inviteeid": ["users"],
}
FIRST_SLOT_TIME = DEMO_START_TIME.replace(hour=11, minute=0)
SLOT_TIMES = [(FIRST_SLOT_TIME + timedelta(minutes=15 * index)).isoformat() for index in range(24)]


def list_get_rules():
    return [rule for rule in current_app.url_map.iter_rules() if "GET" in rule.methods]


def list_row_ids(name):
    """Return the ids that the parameter or field `name` can refer to, in insertion order."""
    normalized_name = convert_to_camel_case(name).lower().removesuffix("s")
    table_names = next(
        (
            table_names
            for suffix, table_names in TABLES_BY_NAME_SUFFIX.items()
            if normalized_name.endswith(suffix)
        ),
        [],
    )
    return [
        str(row_id)
        for table_name in table_names
        for row_id in db.session.scalars(text(f"SELECT id FROM {table_name} ORDER BY ctid"))
    ]


class DemoValues:
    """Offers the values for a field name. It prefers ids that the user's own lists contain."""

    def __init__(self, client):
        paths = [rule.rule for rule in list_get_rules() if not rule.arguments]
        self.visible_text = "".join(client.get(path).text for path in paths)
        self.values_by_name = {
            "code": db.session.scalars(select(User.badge_code).order_by(User.name)).all(),
            "email": [client.user.email, "new.participant@example.org"],
            "timeZone": ["Europe/Berlin", "Pacific/Kiritimati"],
            "firstDay": ["2027-05-14", "2027-03-27"],
            "secondDay": ["2027-05-15"],
            "opensAt": ["08:00"],
            "closesAt": ["19:00"],
            "supportEmail": ["help@example.org"],
            "meetingPoints": ["Lounge", "Main entrance", "Terrace"],
            "field": ["name", "email", "company"],
            "place": ["Lounge"],
            **dict.fromkeys(["start", "end", "capturedAt"], SLOT_TIMES),
        }
        if client.user.exhibitor_id:
            self.values_by_name["exhibitorId"] = [str(client.user.exhibitor_id)]

    def list_values(self, name):
        if name in self.values_by_name:
            return self.values_by_name[name]
        row_ids = list_row_ids(name)
        return [row_id for row_id in row_ids if row_id in self.visible_text] or row_ids

    def substitute_values(self, value, random, name=""):
        """Return the JSON `value`, with a demo value in place of each string that has one."""
        if isinstance(value, dict):
            return {key: self.substitute_values(item, random, key) for key, item in value.items()}
        if isinstance(value, list):
            return [self.substitute_values(item, random, name) for item in value]
        if isinstance(value, str) and (demo_values := self.list_values(name)):
            return random.choice(demo_values)
        return value
