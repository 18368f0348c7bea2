from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user, get_prefetched_value, prefetch_value
from health_summit.core.shared_lists import SharedList, build_list_response, select_list_version
from health_summit.networking import matches, profiles
from health_summit.networking.directory import directory_cache
from health_summit.networking.schemas import DirectoryEntrySchema, MatchSchema, PublicProfileSchema

blueprint = Blueprint("networking", __name__)


@blueprint.get("/directory")
@prefetch_value(select_list_version(SharedList.DIRECTORY))
@blueprint.response(200, DirectoryEntrySchema(many=True))
def list_directory() -> Response:
    """List everyone who has joined networking, by name."""
    return build_list_response(
        SharedList.DIRECTORY,
        lambda: list(directory_cache.get_directory().entries.values()),
        get_prefetched_value(),
    )


@blueprint.get("/matches")
@blueprint.response(200, MatchSchema(many=True))
def list_matches() -> Response:
    """List the current user's 20 best matches. Empty for a user without categories."""
    return jsonify(matches.list_matches(get_current_user()))


@blueprint.get("/people/<uuid:user_id>")
@blueprint.response(200, PublicProfileSchema)
def get_profile(user_id: UUID) -> dict[str, Any]:
    """Return one person's business card, or 404 `profile_private`."""
    return profiles.get_profile(get_current_user(), user_id)
