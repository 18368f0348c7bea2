from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from health_summit.networking.matching import Matcher, Participant
from tests.support.clock import DEFAULT_TIME


def build_person(person_id, role="attendee", offers="", seeks="", created_day=0):
    """Each character of `offers` and `seeks` is a category id."""
    created_at = DEFAULT_TIME + timedelta(days=created_day)
    return Participant(person_id, role, set(offers), set(seeks), created_at)


def rank_candidates(viewer, candidates, excluded_ids=frozenset()):
    matches = Matcher(candidates).find_matches(viewer, excluded_ids)
    return [(match.candidate.id, match.score) for match in matches]


VIEWER = build_person("viewer", offers="ab", seeks="cd")


@pytest.mark.parametrize(
    ("attributes", "expected_score"),
    [
        ({"offers": "c"}, 3),
        ({"seeks": "a"}, 3),
        ({"offers": "c", "seeks": "a"}, 6),
        ({"offers": "cd", "seeks": "a", "role": "exhibitor"}, 10),
        ({"role": "speaker"}, 1),
    ],
)
def test_score_fixtures(attributes, expected_score):
    candidate = build_person("candidate", **attributes)

    assert rank_candidates(VIEWER, [candidate]) == [("candidate", expected_score)]


def test_a_zero_score_is_no_match():
    assert rank_candidates(VIEWER, [build_person("candidate", offers="ab", seeks="cd")]) == []


def test_ties_break_by_creation_time_and_then_by_id():
    candidates = [
        build_person(person_id, offers="c", created_day=day)
        for person_id, day in (("a", 2), ("c", 1), ("b", 1))
    ]

    assert rank_candidates(VIEWER, candidates) == [("b", 3), ("c", 3), ("a", 3)]


def test_excluded_people_do_not_use_up_the_twenty():
    candidates = [build_person(f"{index:02}", offers="c") for index in range(30)]

    ranking = rank_candidates(VIEWER, candidates, {"00", "01"})

    assert ranking == [(f"{index:02}", 3) for index in range(2, 22)]


category_ids = st.text("abcdefgh", max_size=5)
people_attributes = st.tuples(
    st.sampled_from(["attendee", "speaker"]), category_ids, category_ids, st.integers(0, 3)
)


@given(st.lists(people_attributes, min_size=25, max_size=45), st.sets(st.integers(0, 45)))
def test_the_ranking_equals_the_stated_rule(attribute_rows, excluded_indexes):
    viewer, *others = [build_person(str(index), *row) for index, row in enumerate(attribute_rows)]
    excluded_ids = set(map(str, excluded_indexes))

    def compute_score(person):
        return (
            3 * len(viewer.seek_ids & person.offer_ids)
            + 3 * len(viewer.offer_ids & person.seek_ids)
            + (viewer.role != person.role)
        )

    eligible = [other for other in others if other.id not in excluded_ids and compute_score(other)]
    eligible.sort(key=lambda person: (-compute_score(person), person.created_at, person.id))
    expected = [(person.id, compute_score(person)) for person in eligible[:20]]
    assert rank_candidates(viewer, [viewer, *others], excluded_ids) == expected
