"""Routes for the preview's panel and the end-to-end tests."""

import re
import time
from datetime import datetime
from typing import Any

from flask import Blueprint, request
from sqlalchemy import select

from dev import mailer
from dev.clock import DEMO_START_TIME, demo_clock
from dev.database import clear_tables
from dev.demo import seed_demo
from dev.demo.logins import TEST_LOGINS
from health_summit.accounts.access import allow_public_access
from health_summit.accounts.models import User
from health_summit.accounts.schemas import AccountSchema, SignInSchema
from health_summit.accounts.sign_in import get_registered_user, mail_sign_in_code
from health_summit.accounts.tokens import issue_token
from health_summit.core.jobs import Job
from health_summit.errors import NotFoundError
from health_summit.extensions import celery, db, limiter

dev_blueprint = Blueprint("dev", __name__, url_prefix="/dev")

MAIL_TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.05


def list_mailed_codes(email: str) -> list[str]:
    matches = (re.match(r"\d{6}", message.subject) for message in mailer.list_messages(email))
    return [match[0] for match in matches if match]


@dev_blueprint.get("/code")
@allow_public_access
def get_last_code() -> dict[str, str]:
    """Return the last code mailed to `email`, after waiting for one that is still queued."""
    email = request.args["email"].strip().lower()
    queued_jobs = select(Job.id).filter_by(task_name=mail_sign_in_code.name)
    deadline = time.monotonic() + MAIL_TIMEOUT_SECONDS
    while db.session.scalar(queued_jobs) and time.monotonic() < deadline:
        time.sleep(POLL_INTERVAL_SECONDS)
    if not (codes := list_mailed_codes(email)):
        raise NotFoundError("Code")
    return {"code": codes[-1]}


@dev_blueprint.get("/mail")
@allow_public_access
def list_mail() -> list[dict[str, Any]]:
    return [
        {"recipient": message.recipients[0], "subject": message.subject, "body": message.body}
        for message in mailer.list_messages(request.args.get("email"))
    ]


@dev_blueprint.get("/logins")
@allow_public_access
def list_test_logins() -> list[dict[str, str]]:
    return [{"label": label, "email": email} for label, email in TEST_LOGINS.items()]


@dev_blueprint.get("/users")
@allow_public_access
def list_users() -> Any:
    users = db.session.scalars(select(User).order_by(User.created_at, User.id))
    return AccountSchema(many=True).dump(users)


@dev_blueprint.post("/sign-in")
@allow_public_access
def sign_in_without_code() -> Any:
    user = get_registered_user(request.get_json()["email"])
    return SignInSchema().dump({"access_token": issue_token(user), "user": user})


@dev_blueprint.post("/clock")
@allow_public_access
def set_clock() -> dict[str, str]:
    demo_clock.set_time(datetime.fromisoformat(request.get_json()["time"]))
    return {}


@dev_blueprint.post("/jobs")
@allow_public_access
def run_periodic_jobs() -> dict[str, str]:
    """Run every beat job now."""
    for entry in celery.conf.beat_schedule.values():
        celery.tasks[entry["task"]]()
    return {}


@dev_blueprint.post("/reset")
@allow_public_access
def reset_state() -> dict[str, str]:
    """Reset the clock, mail, rate limits and data. `{"empty": true}` leaves out the demo."""
    demo_clock.set_time(DEMO_START_TIME)
    mailer.sent_messages.clear()
    limiter.reset()
    clear_tables()
    if not request.get_json().get("empty"):
        seed_demo()
    return {}
