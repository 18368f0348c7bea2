"""Counts votes."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from health_summit.core.queries import bind_any_id, execute_statement
from health_summit.polls.models import PollOption, Vote

VOTE_COUNTS_QUERY = (
    select(
        PollOption.poll_id,
        PollOption.id,
        select(func.count()).where(Vote.option_id == PollOption.id).scalar_subquery(),
    )
    .where(PollOption.poll_id == bind_any_id("poll_ids"))
    .order_by(PollOption.order)
)


@dataclass(frozen=True)
class OptionResult:
    option_id: UUID
    vote_count: int
    percentage: int


@dataclass(frozen=True)
class PollResults:
    poll_id: UUID
    vote_count: int
    options: list[OptionResult]


def compute_percentages(vote_counts: Sequence[int]) -> list[int]:
    """Return whole percentages that sum to 100, by largest remainder; zeros without votes."""
    total = sum(vote_counts)
    if total == 0:
        return [0] * len(vote_counts)
    percentages = [100 * count // total for count in vote_counts]
    remainders = [100 * count % total for count in vote_counts]
    indexes = sorted(range(len(vote_counts)), key=lambda index: -remainders[index])
    for index in indexes[: 100 - sum(percentages)]:
        percentages[index] += 1
    return percentages


def count_votes(poll_ids: Collection[UUID]) -> dict[UUID, PollResults]:
    """Return the results of each existing poll in `poll_ids`, keyed by poll id."""
    if not poll_ids:
        return {}
    counts_by_poll: defaultdict[UUID, dict[UUID, int]] = defaultdict(dict)
    rows = execute_statement(VOTE_COUNTS_QUERY, poll_ids=list(poll_ids))
    for poll_id, option_id, vote_count in rows:
        counts_by_poll[poll_id][option_id] = vote_count
    return {poll_id: build_results(poll_id, counts) for poll_id, counts in counts_by_poll.items()}


def build_results(poll_id: UUID, counts_by_option: Mapping[UUID, int]) -> PollResults:
    vote_counts = list(counts_by_option.values())
    options = map(OptionResult, counts_by_option, vote_counts, compute_percentages(vote_counts))
    return PollResults(poll_id, sum(vote_counts), list(options))
