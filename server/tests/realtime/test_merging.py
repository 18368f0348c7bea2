from health_summit.realtime.merging import Broadcast, merge_broadcasts


def merge_payloads(event_name, *payloads):
    (merged,) = merge_broadcasts(Broadcast(event_name, ("room",), payload) for payload in payloads)
    return merged.payload


def test_results_with_the_most_votes_win_in_any_order():
    merged = merge_payloads("poll:results", {"voteCount": 1}, {"voteCount": 9}, {"voteCount": 4})

    assert merged == {"voteCount": 9}


def test_each_question_keeps_its_newest_total():
    old, new = ({"id": "a", "upvoteVersion": version} for version in (1, 5))
    other = {"id": "b", "upvoteVersion": 2}

    merged = merge_payloads(
        "question:upvote",
        {"sessionId": "s", "totals": [new]},
        {"sessionId": "s", "totals": [old, other]},
    )

    assert merged == {"sessionId": "s", "totals": [new, other]}


def test_broadcasts_to_different_rooms_stay_separate():
    broadcasts = [Broadcast("poll:results", (room,), {"voteCount": 1}) for room in ("a", "b")]

    assert merge_broadcasts(broadcasts) == broadcasts
