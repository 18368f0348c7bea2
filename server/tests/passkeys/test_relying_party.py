import pytest

from health_summit.config import ConfigurationError, build_passkey_config
from tests.support.clients import get_error


def test_apple_association_names_the_team_and_app(anonymous_client):
    response = anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json == {"webcredentials": {"apps": ["ABCDE12345.com.healthsummit.app"]}}


def test_android_association_names_the_app_and_certificate(anonymous_client):
    (statement,) = anonymous_client.get("/.well-known/assetlinks.json").json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.healthsummit.app",
        "sha256_cert_fingerprints": [":".join(["FF"] * 32)],
    }


def test_passkeys_are_unavailable_without_a_domain(app, anonymous_client, monkeypatch):
    monkeypatch.setitem(app.config, "PASSKEY_DOMAIN", "")

    response = anonymous_client.post("/auth/passkey/options")

    assert get_error(response) == (404, "passkeys_unavailable")


@pytest.mark.parametrize(
    ("name", "value"),
    [("PASSKEY_DOMAIN", "https://example.org"), ("ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD")],
)
def test_malformed_setting_is_refused_by_name(name, value):
    with pytest.raises(ConfigurationError, match=name):
        build_passkey_config({name: value})
