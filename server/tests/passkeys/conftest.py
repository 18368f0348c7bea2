import pytest

from health_summit.config import build_passkey_config
from tests.passkeys.authenticator import DOMAIN, Authenticator


@pytest.fixture(autouse=True)
def _configure_passkeys(app, monkeypatch):
    environment = {
        "PASSKEY_DOMAIN": DOMAIN,
        "APPLE_TEAM_ID": "ABCDE12345",
        "ANDROID_CERTIFICATE_FINGERPRINTS": ":".join(["FF"] * 32),
    }
    for name, value in build_passkey_config(environment).items():
        monkeypatch.setitem(app.config, name, value)


@pytest.fixture
def authenticator(client):
    """An authenticator that `client`'s user has registered."""
    registered_authenticator = Authenticator()
    assert registered_authenticator.register(client).status_code == 201
    return registered_authenticator
