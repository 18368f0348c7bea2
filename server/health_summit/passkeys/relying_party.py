"""The domain that passkeys belong to, and the apps that may use them."""

from typing import Any

from flask import current_app
from webauthn.helpers import bytes_to_base64url

from health_summit.errors import NotFoundError

# The iOS bundle identifier and the Android application id.
APP_ID = "com.healthsummit.app"


def get_passkey_domain() -> str:
    """Return PASSKEY_DOMAIN, or raise `NotFoundError` if passkeys are not configured."""
    domain: str | None = current_app.config["PASSKEY_DOMAIN"]
    if not domain:
        raise NotFoundError("Passkey domain", "passkeys_unavailable")
    return domain


def list_allowed_origins() -> list[str]:
    """Return the origins that the apps report: the domain on iOS, the signing key on Android."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(fingerprint)}"
        for fingerprint in current_app.config["ANDROID_CERTIFICATE_FINGERPRINTS"]
    ]
    return [current_app.config["PASSKEY_ORIGIN"], *android_origins]


def build_apple_association() -> dict[str, Any]:
    team_id = current_app.config["APPLE_TEAM_ID"]
    return {"webcredentials": {"apps": [f"{team_id}.{APP_ID}"] if team_id else []}}


def build_android_association() -> list[dict[str, Any]]:
    return [
        {
            "relation": [
                "delegate_permission/common.get_login_creds",
                "delegate_permission/common.handle_all_urls",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": APP_ID,
                "sha256_cert_fingerprints": [fingerprint.hex(":").upper()],
            },
        }
        for fingerprint in current_app.config["ANDROID_CERTIFICATE_FINGERPRINTS"]
    ]
