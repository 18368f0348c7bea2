import pytest

from tests.meetings.factories import MemberClient
from tests.support.clients import get_error
from tests.support.clock import DEFAULT_TIME
from tests.support.factories import CategoryFactory, ExhibitorFactory, SessionFactory


@pytest.fixture
def viewer(event):
    return MemberClient()


def create_non_member(**attributes):
    return MemberClient(
        networking_opt_in=False, bio="Bio", seek_category_ids=[CategoryFactory().id], **attributes
    )


def get_profile(viewer, person):
    return viewer.get(f"/people/{person.user_id}")


def test_a_member_has_a_full_card_without_private_fields(viewer):
    category_id = CategoryFactory().id
    person = MemberClient(name="Jonas", title="Founder", bio="Bio", seek_category_ids=[category_id])

    assert get_profile(viewer, person).json == {
        "id": person.user_id,
        "name": "Jonas",
        "title": "Founder",
        "company": "",
        "photoUrl": None,
        "role": "attendee",
        "bio": "Bio",
        "exhibitorId": None,
        "offerCategoryIds": [],
        "seekCategoryIds": [str(category_id)],
        "messageRefusal": None,
        "meetingRefusal": None,
    }


def test_an_attendee_outside_networking_is_private(viewer):
    assert get_error(get_profile(viewer, create_non_member())) == (404, "profile_private")


def test_a_user_outside_networking_sees_their_own_card():
    person = create_non_member()

    assert get_profile(person, person).json["bio"] == "Bio"


def test_a_speaker_outside_networking_shows_the_bio_and_both_refusals(viewer):
    speaker = create_non_member()
    SessionFactory(speakers=[speaker.user])

    profile = get_profile(viewer, speaker).json

    assert (profile["bio"], profile["seekCategoryIds"]) == ("Bio", [])
    assert profile["messageRefusal"] == "recipient_not_networking"
    assert profile["meetingRefusal"] == "invitee_not_networking"


def test_stand_staff_outside_networking_show_no_bio_or_categories(viewer):
    profile = get_profile(viewer, create_non_member(exhibitor_id=ExhibitorFactory().id)).json

    assert (profile["bio"], profile["seekCategoryIds"]) == ("", [])


def test_an_invitee_can_see_who_invited_them(viewer):
    requester = create_non_member(name="Noah")
    requester.request_meeting(viewer)

    assert get_profile(viewer, requester).json["name"] == "Noah"


@pytest.mark.parametrize("column_name", ["suspended_at", "deleted_at"])
def test_an_inactive_person_is_not_found(viewer, column_name):
    person = MemberClient(**{column_name: DEFAULT_TIME})

    assert get_error(get_profile(viewer, person)) == (404, "not_found")
