from typing import Any

from flask import request
from flask_smorest import Blueprint

from health_summit.accounts import service, sign_in, tokens
from health_summit.accounts.access import (
    allow_public_access,
    get_current_token_id,
    get_current_user,
)
from health_summit.accounts.models import User
from health_summit.accounts.schemas import (
    AccountSchema,
    CodeRequestSchema,
    CodeVerificationSchema,
    OnboardingSchema,
    ProfileUpdateSchema,
    SignInSchema,
)
from health_summit.core.hashing import compute_keyed_hash
from health_summit.extensions import limiter

blueprint = Blueprint("accounts", __name__)


def get_email_limit_key() -> str:
    """Return the rate-limit key: a hash, because Flask-Limiter logs keys."""
    return compute_keyed_hash(request.get_json()["email"].strip().lower())


@blueprint.post("/auth/request")
@allow_public_access
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(204)
def request_code(body: dict[str, str]) -> None:
    """Mail a one-time code to a registered address."""
    with limiter.limit("5 per 10 minutes", key_func=get_email_limit_key):
        sign_in.send_sign_in_code(body["email"])


@blueprint.post("/auth/verify")
@allow_public_access
@blueprint.arguments(CodeVerificationSchema)
@blueprint.response(200, SignInSchema)
def verify_code(body: dict[str, str]) -> dict[str, Any]:
    """Exchange a one-time code for an access token."""
    user = sign_in.redeem_sign_in_code(body["email"], body["code"])
    return {"access_token": tokens.issue_token(user), "user": user}


@blueprint.post("/auth/sign-out")
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the request's token."""
    tokens.revoke_token(get_current_token_id())


@blueprint.get("/me")
@blueprint.response(200, AccountSchema)
def get_account() -> User:
    """Return the current user."""
    return get_current_user()


@blueprint.patch("/me")
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, AccountSchema)
def update_profile(changes: dict[str, Any]) -> User:
    """Change the given profile fields."""
    return service.update_profile(get_current_user(), changes)


@blueprint.post("/me/onboarding")
@blueprint.arguments(OnboardingSchema)
@blueprint.response(200, AccountSchema)
def complete_onboarding(profile: dict[str, Any]) -> User:
    """Save the first profile and accept the code of conduct."""
    return service.complete_onboarding(get_current_user(), profile)
