"""The match score and ranking. Pure: no database, no request."""

import heapq
from collections.abc import Collection, Iterable, Set
from dataclasses import dataclass
from datetime import datetime

MAX_MATCH_COUNT = 20
POINTS_PER_CATEGORY = 3


@dataclass(frozen=True)
class Participant:
    id: str
    role: str
    offer_ids: Collection[str]
    seek_ids: Collection[str]
    created_at: datetime


@dataclass(frozen=True)
class Match:
    candidate: Participant
    score: int


class Matcher:
    """Ranks a fixed set of candidates for any viewer.

    Categories are encoded as bits, so one AND yields both intersections of the score.
    """

    def __init__(self, candidates: Iterable[Participant]) -> None:
        self.candidates = sorted(candidates, key=lambda person: (person.created_at, person.id))
        category_ids = {
            category_id
            for person in self.candidates
            for category_id in (*person.offer_ids, *person.seek_ids)
        }
        self.category_bits = {category_id: 1 << i for i, category_id in enumerate(category_ids)}
        self.masks_and_roles = [
            (self.encode_mask(person.offer_ids, person.seek_ids), person.role)
            for person in self.candidates
        ]

    def encode_mask(self, high_ids: Collection[str], low_ids: Collection[str]) -> int:
        """Return one integer with the bits of `high_ids` above the bits of `low_ids`."""
        high_bits, low_bits = (
            sum(self.category_bits.get(category_id, 0) for category_id in set(category_ids))
            for category_ids in (high_ids, low_ids)
        )
        return high_bits << len(self.category_bits) | low_bits

    def compute_scores(self, viewer: Participant) -> list[int]:
        """Score each candidate: 3 per category that one seeks and the other offers, 1 for role."""
        viewer_mask = self.encode_mask(viewer.seek_ids, viewer.offer_ids)
        viewer_role = viewer.role
        return [
            POINTS_PER_CATEGORY * (mask & viewer_mask).bit_count() + (role != viewer_role)
            for mask, role in self.masks_and_roles
        ]

    def find_matches(self, viewer: Participant, excluded_ids: Set[str]) -> list[Match]:
        """Return the best candidates with a positive score. Ties break by `created_at`, then id."""
        skipped_ids = {viewer.id, *excluded_ids}
        scores = self.compute_scores(viewer)
        # `nlargest` is stable, so equal scores keep the order of `self.candidates`.
        best_indexes = heapq.nlargest(
            MAX_MATCH_COUNT + len(skipped_ids), range(len(scores)), key=scores.__getitem__
        )
        matches = [
            Match(self.candidates[index], scores[index])
            for index in best_indexes
            if scores[index] > 0 and self.candidates[index].id not in skipped_ids
        ]
        return matches[:MAX_MATCH_COUNT]
