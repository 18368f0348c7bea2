from functools import partial

from health_summit.event import organizer_categories
from health_summit.event.models import Category
from tests.support.clients import get_error
from tests.support.database import count_rows, reload_row, run_concurrently
from tests.support.factories import CategoryFactory, ExhibitorFactory, UserFactory

PATH = "/organizer/categories"


def list_names(client):
    return [category["name"] for category in client.get("/categories").json]


def test_new_category_comes_last(organizer_client):
    for name in ("Sleep", "Fitness"):
        organizer_client.post(PATH, json={"name": name})

    assert list_names(organizer_client) == ["Sleep", "Fitness"]


def test_name_is_unique_regardless_of_case(organizer_client):
    CategoryFactory(name="Sleep")

    response = organizer_client.post(PATH, json={"name": "SLEEP"})

    assert get_error(response) == (409, "category_exists")


def test_concurrent_requests_create_a_name_once(organizer_client):
    run_concurrently(
        partial(organizer_client.post, PATH, json={"name": name})
        for name in ("sleep", "Sleep", "SLEEP", "SleeP", "sLeep", "slEep")
    )

    assert count_rows(Category) == 1


def test_count_is_limited(organizer_client, monkeypatch):
    monkeypatch.setattr(organizer_categories, "MAX_CATEGORY_COUNT", 1)
    CategoryFactory()

    response = organizer_client.post(PATH, json={"name": "Sleep"})

    assert get_error(response) == (409, "too_many_categories")


def test_rename_may_change_only_the_case(organizer_client):
    category = CategoryFactory(name="sleep")

    organizer_client.patch(f"{PATH}/{category.id}", json={"name": "Sleep"})

    assert list_names(organizer_client) == ["Sleep"]


def test_reordering_puts_unlisted_categories_last(organizer_client):
    _first, second, third = (CategoryFactory(name=name) for name in "ABC")

    organizer_client.put("/organizer/category-order", json={"categoryIds": [third.id, second.id]})

    assert list_names(organizer_client) == ["C", "B", "A"]


def test_deletion_removes_the_id_from_users_and_exhibitors(organizer_client):
    deleted_id, kept_id = (CategoryFactory().id for _ in range(2))
    user = UserFactory(offer_category_ids=[deleted_id], seek_category_ids=[kept_id, deleted_id])
    exhibitor = ExhibitorFactory(category_ids=[deleted_id, kept_id])

    organizer_client.delete(f"{PATH}/{deleted_id}")

    assert (reload_row(user).offer_category_ids, user.seek_category_ids) == ([], [kept_id])
    assert reload_row(exhibitor).category_ids == [kept_id]
