from uuid import uuid4

import pytest

from tests.support.clients import ApiClient, get_error
from tests.support.factories import CategoryFactory, UserFactory


def test_onboarding_saves_the_profile(clock):
    client = ApiClient(UserFactory(onboarded_at=None))
    profile = {"name": "Maya", "seekCategoryIds": [str(CategoryFactory().id)]}

    client.post("/me/onboarding", json=profile | {"acceptsCodeOfConduct": True})

    expected = profile | {"onboardedAt": clock.now.isoformat()}
    assert client.get("/me").json.items() >= expected.items()


def test_onboarding_requires_the_code_of_conduct(client):
    response = client.post("/me/onboarding", json={"name": "Maya", "acceptsCodeOfConduct": False})

    assert list(response.json["fields"]) == ["acceptsCodeOfConduct"]


def test_sharing_is_off_by_default(client):
    account = client.get("/me").json

    assert (account["networkingOptIn"], account["shareEmailWithExhibitors"]) == (False, False)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "   "),
        ("name", 7),
        ("name", "Ma\x00ya"),
        ("name", "\ud800"),
        ("bio", "x" * 501),
        ("networkingOptIn", "yes"),
        ("offerCategoryIds", [str(uuid4())]),
        ("photoUrl", "https://example.org/photo.jpg"),
        ("role", "organizer"),
    ],
)
def test_invalid_value_is_refused_by_field_name(client, field_name, value):
    response = client.patch("/me", json={field_name: value})

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json["fields"]) == [field_name]


def test_sixth_category_is_refused(client):
    category_ids = [str(category.id) for category in CategoryFactory.create_batch(6)]

    response = client.patch("/me", json={"seekCategoryIds": category_ids})

    assert list(response.json["fields"]) == ["seekCategoryIds"]


def test_refused_update_changes_nothing(client, user):
    client.patch("/me", json={"name": "Changed", "photoUrl": f"/media/{uuid4()}"})

    assert client.get("/me").json["name"] == user.name
