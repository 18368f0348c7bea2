import pytest

from health_summit.participants import search
from tests.support.clock import DEFAULT_TIME
from tests.support.factories import UserFactory


def list_names(client, **query):
    page = client.get("/organizer/participants", query_string=query).json
    return [participant["name"] for participant in page["items"]]


@pytest.mark.parametrize(
    ("name", "search_text"),
    [
        ("Łucja Wójcik", "lucja WOJCIK"),
        ("Jose Nunez", "José Núñez"),
        ("Søren Weiß", "weiss soren"),
        ("Ольга Петрова", "ольга"),
        ("Νίκος Παππάς", "ΝΙΚΟΣ"),
        ("İpek Yıldız", "ipek yildiz"),
        ("Aoife O’Brien", "o'brien"),
        ("李娜", "娜"),
    ],
)
def test_search_ignores_case_accents_and_word_order(organizer_client, name, search_text):
    UserFactory(name=name)

    assert list_names(organizer_client, search=search_text) == [name]


@pytest.mark.parametrize("search_text", ["nordvik", "MAYA@clinic", "p3w8n 6hzca"])
def test_search_covers_company_email_and_badge_code(organizer_client, search_text):
    UserFactory(name="M. Lind", company="Nordvik", email="maya@clinic.org", badge_code="P3W8N6HZCA")

    assert list_names(organizer_client, search=search_text) == ["M. Lind"]


@pytest.mark.parametrize("search_text", ["%", "_", "\\", "' OR 1=1 --"])
def test_search_text_has_no_special_characters(organizer_client, search_text):
    assert list_names(organizer_client, search=search_text) == []


def test_role_filter(organizer_client):
    UserFactory(name="Ines", role="speaker")

    assert list_names(organizer_client, role="speaker") == ["Ines"]


def test_deleted_accounts_are_not_listed(organizer_client):
    UserFactory(deleted_at=DEFAULT_TIME)

    assert list_names(organizer_client) == [organizer_client.user.name]


def test_pages_list_everyone_once_in_name_order(organizer_client, monkeypatch):
    monkeypatch.setattr(search, "PAGE_SIZE", 2)
    for name in ["Zoe", "bea", "Émile", "bea", "Ada"]:
        UserFactory(name=name)

    pages = [organizer_client.get("/organizer/participants").json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(organizer_client.get(f"/organizer/participants?cursor={cursor}").json)

    assert [[item["name"] for item in page["items"]] for page in pages] == [
        ["Ada", "bea"],
        ["bea", "Émile"],
        [organizer_client.user.name, "Zoe"],
    ]
