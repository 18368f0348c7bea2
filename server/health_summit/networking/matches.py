"""Suggested contacts for one user."""

from typing import Any

from health_summit.accounts.models import User
from health_summit.chat.blocks import get_blocked_user_ids
from health_summit.meetings.service import list_met_user_ids
from health_summit.networking.directory import directory_cache
from health_summit.networking.matching import Participant
from health_summit.networking.schemas import MatchReasonKind


def list_matches(user: User) -> list[dict[str, Any]]:
    """Return the matches of `user`, best first, in the JSON form of `MatchSchema`."""
    if not user.offer_category_ids and not user.seek_category_ids:
        return []
    viewer = Participant(
        id=str(user.id),
        role=user.role.value,
        offer_ids=set(map(str, user.offer_category_ids)),
        seek_ids=set(map(str, user.seek_category_ids)),
        created_at=user.created_at,
    )
    excluded_ids = set(map(str, [*get_blocked_user_ids(user.id), *list_met_user_ids(user.id)]))
    directory = directory_cache.get_directory()
    return [
        directory.entries[match.candidate.id]
        | {"score": match.score, "reasons": list_reasons(viewer, match.candidate)}
        for match in directory.matcher.find_matches(viewer, excluded_ids)
    ]


def list_reasons(viewer: Participant, candidate: Participant) -> list[dict[str, Any]]:
    """Return the shared categories by direction, or the role if nothing else scored."""
    reasons = []
    for kind, candidate_ids, viewer_ids in (
        (MatchReasonKind.SEEKS, candidate.seek_ids, viewer.offer_ids),
        (MatchReasonKind.OFFERS, candidate.offer_ids, viewer.seek_ids),
    ):
        shared_ids = [category_id for category_id in candidate_ids if category_id in viewer_ids]
        if shared_ids:
            reasons.append({"kind": kind, "categoryIds": shared_ids})
    return reasons or [{"kind": MatchReasonKind.ROLE, "categoryIds": []}]
