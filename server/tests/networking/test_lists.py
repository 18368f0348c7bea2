import pytest

from health_summit.chat.blocks import block_user
from health_summit.core.shared_lists import SharedList, invalidate_list
from health_summit.core.transaction import open_transaction
from health_summit.networking.schemas import DirectoryEntrySchema, MatchSchema
from tests.meetings.factories import MemberClient
from tests.support.clock import DEFAULT_TIME, get_event_time
from tests.support.database import record_queries
from tests.support.factories import CategoryFactory, UserFactory


@pytest.fixture
def category_id():
    return CategoryFactory().id


@pytest.fixture
def viewer(event, category_id):
    return MemberClient(name="Viewer", seek_category_ids=[category_id])


@pytest.fixture
def candidate(category_id):
    return MemberClient(name="Candidate", offer_category_ids=[category_id])


def list_names(client, path):
    return [person["name"] for person in client.get(path).json]


def test_a_match_has_its_score_and_a_reason_for_each_direction():
    diagnostics_id, wearables_id, other_id = (row.id for row in CategoryFactory.create_batch(3))
    viewer = MemberClient(offer_category_ids=[diagnostics_id], seek_category_ids=[wearables_id])
    MemberClient(
        role="exhibitor",
        offer_category_ids=[wearables_id, other_id],
        seek_category_ids=[diagnostics_id],
    )

    (match,) = viewer.get("/matches").json

    assert match["score"] == 7
    assert match["reasons"] == [
        {"kind": "seeks", "categoryIds": [str(diagnostics_id)]},
        {"kind": "offers", "categoryIds": [str(wearables_id)]},
    ]


def test_a_match_by_role_alone_says_so(viewer):
    MemberClient(role="speaker")

    (match,) = viewer.get("/matches").json

    assert (match["score"], match["reasons"]) == (1, [{"kind": "role", "categoryIds": []}])


def test_a_user_without_categories_has_no_matches():
    MemberClient(role="speaker")

    assert MemberClient().get("/matches").json == []


def test_a_user_who_has_not_joined_still_gets_matches(category_id, candidate):
    viewer = MemberClient(networking_opt_in=False, seek_category_ids=[category_id])

    assert list_names(viewer, "/matches") == ["Candidate"]


@pytest.mark.parametrize("path", ["/matches", "/directory"])
@pytest.mark.parametrize(
    "attributes",
    [
        {"networking_opt_in": False},
        {"onboarded_at": None},
        {"suspended_at": DEFAULT_TIME},
        {"deleted_at": DEFAULT_TIME},
    ],
)
def test_only_active_onboarded_members_are_listed(viewer, candidate, path, attributes):
    MemberClient(name="Hidden", role="speaker", **attributes)

    assert set(list_names(viewer, path)) - {"Viewer"} == {"Candidate"}


@pytest.mark.parametrize("path", ["/matches", "/directory"])
def test_opting_out_takes_effect_at_once(viewer, candidate, path):
    assert "Candidate" in list_names(viewer, path)

    candidate.patch("/me", json={"networkingOptIn": False})

    assert "Candidate" not in list_names(viewer, path)


@pytest.mark.parametrize("path", ["/directory", "/matches"])
def test_a_profile_change_replaces_the_cached_entry(viewer, candidate, path):
    viewer.get(path)

    candidate.patch("/me", json={"name": "Renamed"})

    assert set(list_names(viewer, path)) - {"Viewer"} == {"Renamed"}


def test_a_pending_request_keeps_the_match(viewer, candidate):
    viewer.request_meeting(candidate)

    assert list_names(viewer, "/matches") == ["Candidate"]


@pytest.mark.parametrize("local_time", ["12:00", "15:00"])
def test_an_accepted_meeting_past_or_future_removes_the_match(viewer, candidate, clock, local_time):
    viewer.book_meeting(candidate, "13:00")
    clock.now = get_event_time(local_time)

    assert viewer.get("/matches").json == candidate.get("/matches").json == []


def test_a_block_removes_the_match_for_both(viewer, candidate):
    with open_transaction():
        block_user(candidate.user, viewer.user.id)

    assert viewer.get("/matches").json == candidate.get("/matches").json == []


@pytest.mark.parametrize(
    ("path", "schema"), [("/matches", MatchSchema), ("/directory", DirectoryEntrySchema)]
)
def test_entries_have_exactly_the_documented_fields(viewer, candidate, path, schema):
    entry = viewer.get(path).json[0]

    assert schema().validate(entry) == {}


@pytest.mark.parametrize("path", ["/matches", "/directory"])
def test_the_query_count_does_not_grow_with_the_directory(viewer, candidate, path):
    def count_queries_after_invalidation():
        with open_transaction():
            invalidate_list(SharedList.DIRECTORY)
        with record_queries() as statements:
            viewer.get(path)
        return len(statements)

    small_count = count_queries_after_invalidation()
    UserFactory.create_batch(25, networking_opt_in=True, role="speaker")

    assert count_queries_after_invalidation() == small_count
