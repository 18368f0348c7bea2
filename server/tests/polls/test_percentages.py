import pytest
from hypothesis import given
from hypothesis import strategies as st

from health_summit.polls.results import compute_percentages

vote_count_lists = st.lists(st.integers(0, 5000), min_size=2, max_size=8).filter(any)


@pytest.mark.parametrize(
    ("vote_counts", "expected"),
    [([4, 4, 6], [29, 28, 43]), ([0, 0], [0, 0]), ([0, 1, 1, 1], [0, 34, 33, 33])],
)
def test_percentages(vote_counts, expected):
    assert compute_percentages(vote_counts) == expected


@given(vote_count_lists)
def test_percentages_sum_to_100(vote_counts):
    assert sum(compute_percentages(vote_counts)) == 100


@given(vote_count_lists)
def test_each_percentage_is_within_one_point_of_its_share(vote_counts):
    for count, percentage in zip(vote_counts, compute_percentages(vote_counts), strict=True):
        assert abs(percentage - 100 * count / sum(vote_counts)) < 1
