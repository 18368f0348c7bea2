"""The two WebAuthn ceremonies: registration and authentication."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import webauthn
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from webauthn import helpers
from webauthn.helpers import structs

from health_summit.accounts.models import User
from health_summit.core.clock import get_now
from health_summit.errors import ConflictError, ForbiddenError, InvalidInputError, UnauthorizedError
from health_summit.extensions import db
from health_summit.passkeys.challenges import CHALLENGE_LIFETIME, create_challenge, redeem_challenge
from health_summit.passkeys.models import Passkey
from health_summit.passkeys.relying_party import get_passkey_domain, list_allowed_origins
from health_summit.passkeys.service import list_passkeys

MAX_PASSKEY_COUNT = 10
MAX_CREDENTIAL_ID_BYTES = 1023
SIGN_IN_SCOPE = "sign-in"
TIMEOUT_MS = int(CHALLENGE_LIFETIME.total_seconds() * 1000)


def create_registration_options(user: User) -> dict[str, Any]:
    require_free_capacity(user)
    options = webauthn.generate_registration_options(
        rp_id=get_passkey_domain(),
        rp_name="Health Summit",
        user_id=user.id.bytes,
        user_name=user.email or user.name,
        user_display_name=user.name,
        challenge=create_challenge(str(user.id)),
        timeout=TIMEOUT_MS,
        authenticator_selection=structs.AuthenticatorSelectionCriteria(
            resident_key=structs.ResidentKeyRequirement.REQUIRED,
            user_verification=structs.UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            structs.PublicKeyCredentialDescriptor(id=passkey.credential_id)
            for passkey in list_passkeys(user)
        ],
    )
    return helpers.options_to_json_dict(options)


def register_passkey(user: User, credential_json: dict[str, Any]) -> Passkey:
    """Verify the response to `create_registration_options` and store its public key."""
    expectations = get_expectations()
    with refuse_invalid_credential():
        credential = helpers.parse_registration_credential_json(credential_json)
        challenge = helpers.parse_client_data_json(credential.response.client_data_json).challenge
        verified = webauthn.verify_registration_response(
            credential=credential, expected_challenge=challenge, **expectations
        )
    if len(verified.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise InvalidInputError({"credential": [f"Id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes."]})
    redeem_challenge(challenge, str(user.id))

    # The lock serializes the user's registrations, which keeps the count exact.
    db.session.refresh(user, with_for_update={"key_share": True})
    require_free_capacity(user)
    passkey = db.session.scalar(
        insert(Passkey)
        .values(
            user_id=user.id,
            credential_id=verified.credential_id,
            public_key=verified.credential_public_key,
            sign_count=verified.sign_count,
            aaguid=verified.aaguid,
        )
        .on_conflict_do_nothing()
        .returning(Passkey)
    )
    if passkey is None:
        raise ConflictError("passkey_exists", "The credential is already registered.")
    return passkey


def create_authentication_options() -> dict[str, Any]:
    """Return options without credential ids: the phone offers the passkeys that it holds."""
    options = webauthn.generate_authentication_options(
        rp_id=get_passkey_domain(),
        challenge=create_challenge(SIGN_IN_SCOPE),
        timeout=TIMEOUT_MS,
        user_verification=structs.UserVerificationRequirement.REQUIRED,
    )
    return helpers.options_to_json_dict(options)


def authenticate_passkey(credential_json: dict[str, Any]) -> User:
    """Verify the response to `create_authentication_options` and return the passkey's owner."""
    expectations = get_expectations()
    with refuse_invalid_credential():
        credential = helpers.parse_authentication_credential_json(credential_json)
        challenge = helpers.parse_client_data_json(credential.response.client_data_json).challenge
    redeem_challenge(challenge, SIGN_IN_SCOPE)

    passkey = db.session.scalar(
        select(Passkey).filter_by(credential_id=credential.raw_id).with_for_update()
    )
    if passkey is None:
        raise UnauthorizedError("passkey_unknown", "The credential is not registered.")
    with refuse_invalid_credential():
        verified = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            **expectations,
        )
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = get_now()
    owner = db.session.get_one(User, passkey.user_id)
    if not owner.is_active:
        raise ForbiddenError("account_suspended", "This account is suspended.")
    return owner


def get_expectations() -> dict[str, Any]:
    return {
        "expected_rp_id": get_passkey_domain(),
        "expected_origin": list_allowed_origins(),
        "require_user_verification": True,
    }


def require_free_capacity(user: User) -> None:
    if len(list_passkeys(user)) >= MAX_PASSKEY_COUNT:
        raise ConflictError(
            "passkey_limit",
            f"A user may have at most {MAX_PASSKEY_COUNT} passkeys.",
            details={"maxCount": MAX_PASSKEY_COUNT},
        )


@contextmanager
def refuse_invalid_credential() -> Iterator[None]:
    try:
        yield
    # On malformed input, py_webauthn also raises the exceptions of its JSON, CBOR and key parsers.
    except Exception:
        raise InvalidInputError(
            {"credential": ["Is malformed or failed verification."]}, "passkey_invalid"
        ) from None
