import pytest

from dev.clock import DEMO_START_TIME
from dev.demo import seed_demo
from dev.demo.logins import ATTENDEE_EMAIL, EXHIBITOR_EMAIL, ORGANIZER_EMAIL, SPEAKER_EMAIL
from tests.account_deletion.activity import create_client, use_every_feature

EMAILS_BY_ROLE = {
    "attendee": ATTENDEE_EMAIL,
    "speaker": SPEAKER_EMAIL,
    "exhibitor": EXHIBITOR_EMAIL,
    "organizer": ORGANIZER_EMAIL,
}


@pytest.fixture(autouse=True)
def _seed_demo(app, clock, monkeypatch):
    monkeypatch.setitem(app.config, "PASSKEY_DOMAIN", "summit.example.org")
    clock.now = DEMO_START_TIME
    seed_demo()
    # Adds the rows that the demo lacks, such as photos, exports and an import.
    use_every_feature(create_client(ATTENDEE_EMAIL))


@pytest.fixture(params=EMAILS_BY_ROLE)
def role_client(request):
    return create_client(EMAILS_BY_ROLE[request.param])
