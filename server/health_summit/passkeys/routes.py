from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from health_summit.accounts.access import allow_public_access, get_current_user
from health_summit.accounts.schemas import SignInSchema
from health_summit.accounts.tokens import issue_token
from health_summit.passkeys import ceremonies, relying_party, service
from health_summit.passkeys.models import Passkey
from health_summit.passkeys.schemas import (
    PasskeyCredentialSchema,
    PasskeyOptionsSchema,
    PasskeySchema,
)

blueprint = Blueprint("passkeys", __name__)


@blueprint.get("/me/passkeys")
@blueprint.response(200, PasskeySchema(many=True))
def list_passkeys() -> Sequence[Passkey]:
    """List the current user's passkeys, oldest first."""
    return service.list_passkeys(get_current_user())


@blueprint.post("/me/passkeys/options")
@blueprint.response(200, PasskeyOptionsSchema)
def create_registration_options() -> dict[str, Any]:
    """Begin the registration of a passkey."""
    return {"options": ceremonies.create_registration_options(get_current_user())}


@blueprint.post("/me/passkeys")
@blueprint.arguments(PasskeyCredentialSchema)
@blueprint.response(201, PasskeySchema)
def register_passkey(body: dict[str, Any]) -> Passkey:
    """Finish the registration of a passkey."""
    return ceremonies.register_passkey(get_current_user(), body["credential"])


@blueprint.delete("/me/passkeys/<uuid:passkey_id>")
@blueprint.response(204)
def delete_passkey(passkey_id: UUID) -> None:
    """Remove one of the current user's passkeys."""
    service.delete_passkey(get_current_user(), passkey_id)


@blueprint.post("/auth/passkey/options")
@allow_public_access
@blueprint.response(200, PasskeyOptionsSchema)
def create_authentication_options() -> dict[str, Any]:
    """Begin a sign-in with a passkey."""
    return {"options": ceremonies.create_authentication_options()}


@blueprint.post("/auth/passkey/verify")
@allow_public_access
@blueprint.arguments(PasskeyCredentialSchema)
@blueprint.response(200, SignInSchema)
def verify_passkey(body: dict[str, Any]) -> dict[str, Any]:
    """Exchange a signed challenge for an access token."""
    user = ceremonies.authenticate_passkey(body["credential"])
    return {"access_token": issue_token(user), "user": user}


@blueprint.get("/.well-known/apple-app-site-association")
@allow_public_access
@blueprint.response(200)
def get_apple_association() -> dict[str, Any]:
    """Name the iOS app that may use this domain's passkeys."""
    return relying_party.build_apple_association()


@blueprint.get("/.well-known/assetlinks.json")
@allow_public_access
@blueprint.response(200)
def get_android_association() -> list[dict[str, Any]]:
    """Name the Android app that may use this domain's passkeys."""
    return relying_party.build_android_association()
