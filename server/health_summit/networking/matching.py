"""The match score and ranking. Pure: no database, no request."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Mapping, Set
from dataclasses import dataclass
from datetime import datetime
from itertools import islice

MAX_MATCH_COUNT = 20
POINTS_PER_CATEGORY = 3
POINTS_FOR_OTHER_ROLE = 1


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

    A set of candidates is an integer whose bit `i` stands for `candidates[i]`. One bitwise
    operation thus scores everyone, and the lowest bit of a set wins its ties.
    """

    def __init__(self, candidates: Iterable[Participant]) -> None:
        self.candidates = sorted(candidates, key=lambda person: (person.created_at, person.id))
        self.bits_by_offer: defaultdict[str, int] = defaultdict(int)
        self.bits_by_seek: defaultdict[str, int] = defaultdict(int)
        self.bits_by_role: defaultdict[str, int] = defaultdict(int)
        for index, person in enumerate(self.candidates):
            bit = 1 << index
            self.bits_by_role[person.role] |= bit
            for category_id in person.offer_ids:
                self.bits_by_offer[category_id] |= bit
            for category_id in person.seek_ids:
                self.bits_by_seek[category_id] |= bit

    def find_matches(self, viewer: Participant, excluded_ids: Set[str]) -> list[Match]:
        """Return the best candidates with a positive score. Ties break by `created_at`, then id."""
        skipped_ids = {viewer.id, *excluded_ids}
        matches = (
            Match(self.candidates[index], score)
            for score, bits in sorted(self.group_by_score(viewer).items(), reverse=True)
            if score > 0
            for index in iterate_bit_indexes(bits)
            if self.candidates[index].id not in skipped_ids
        )
        return list(islice(matches, MAX_MATCH_COUNT))

    def group_by_score(self, viewer: Participant) -> dict[int, int]:
        """Return the set of candidates for each score."""
        groups = {0: (1 << len(self.candidates)) - 1}
        for category_id in viewer.seek_ids:
            groups = add_points(groups, self.bits_by_offer[category_id], POINTS_PER_CATEGORY)
        for category_id in viewer.offer_ids:
            groups = add_points(groups, self.bits_by_seek[category_id], POINTS_PER_CATEGORY)
        return add_points(groups, ~self.bits_by_role[viewer.role], POINTS_FOR_OTHER_ROLE)


def add_points(groups: Mapping[int, int], scoring_bits: int, points: int) -> dict[int, int]:
    """Return `groups` (score to set) with the candidates in `scoring_bits` up by `points`."""
    new_groups: defaultdict[int, int] = defaultdict(int)
    for score, bits in groups.items():
        new_groups[score] |= bits & ~scoring_bits
        new_groups[score + points] |= bits & scoring_bits
    return new_groups


def iterate_bit_indexes(bits: int) -> Iterator[int]:
    """Yield the index of each set bit, lowest first."""
    while bits:
        lowest_bit = bits & -bits
        yield lowest_bit.bit_length() - 1
        bits ^= lowest_bit
