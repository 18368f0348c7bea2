"""Merges consecutive payloads of one event, so that a worker sends fewer frames."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from operator import itemgetter
from typing import Any, NamedTuple


class Broadcast(NamedTuple):
    event_name: str
    rooms: tuple[str, ...]
    payload: Any


def concatenate_messages(payloads: list[Any]) -> object:
    return [message for messages in payloads for message in messages]


def select_latest_results(payloads: list[Any]) -> object:
    return max(reversed(payloads), key=itemgetter("voteCount"))


def merge_upvote_totals(payloads: list[Any]) -> object:
    totals = [total for payload in payloads for total in payload["totals"]]
    latest_totals = {
        total["id"]: total for total in sorted(totals, key=itemgetter("upvoteVersion"))
    }
    return payloads[0] | {"totals": list(latest_totals.values())}


Merger = Callable[[list[Any]], object]
MESSAGE_MERGERS: dict[str, Merger] = {
    "message:new": concatenate_messages,
    "message:updated": concatenate_messages,
}
TOTAL_MERGERS: dict[str, Merger] = {
    "poll:results": select_latest_results,
    "question:upvote": merge_upvote_totals,
}


def merge_broadcasts(broadcasts: Iterable[Broadcast]) -> list[Broadcast]:
    """Return one broadcast for each distinct event name and rooms in `broadcasts`."""
    groups: defaultdict[tuple[str, tuple[str, ...]], list[Any]] = defaultdict(list)
    for event_name, rooms, payload in broadcasts:
        groups[event_name, rooms].append(payload)
    mergers = MESSAGE_MERGERS | TOTAL_MERGERS
    return [
        Broadcast(event_name, rooms, mergers[event_name](payloads))
        for (event_name, rooms), payloads in groups.items()
    ]
