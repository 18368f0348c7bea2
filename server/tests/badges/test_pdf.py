from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pypdf import PdfReader

from health_summit.accounts.models import Role
from health_summit.badges.pdf import Badge, render_badges

BADGE = Badge("Maya Lind", "Cardiologist", "Nordvik Health", Role.ATTENDEE, "P3W8N6HZCA")


def read_pages(document):
    pages = PdfReader(BytesIO(document.content)).pages
    return [" ".join(page.extract_text().split()) for page in pages]


def render_badge(**values):
    return render_badges("Health Summit", [BADGE._replace(**values)])


def test_badge_shows_the_registration():
    assert read_pages(render_badge()) == [
        "Health Summit ATTENDEE Maya Lind Nordvik Health Cardiologist P3W8N 6HZCA"
    ]


@pytest.mark.parametrize(
    "name",
    [
        "Łucja Wójcik",
        "Ольга Петрова",
        "Νίκος Παππάς",
        "Nguyễn Thị Hồng",
        "李娜",
        "佐藤 さくら",
        "Prof. Dr Alexandria Wolfeschlegelsteinhausen-Bergerdorff of Montgomery",
    ],
)
def test_name_prints_in_full(name):
    document = render_badge(name=name)

    assert name in read_pages(document)[0]
    assert document.unprintable_names == []


def test_decomposed_accent_prints():
    assert "José" in read_pages(render_badge(name="Jose\u0301"))[0]


def test_unprintable_name_is_reported_and_keeps_its_badge():
    document = render_badge(name="ليلى حسن")

    assert document.unprintable_names == ["ليلى حسن"]
    assert "P3W8N 6HZCA" in read_pages(document)[0]


def test_long_company_is_truncated():
    assert "…" in read_pages(render_badge(company="Institute " * 12))[0]


def test_page_holds_eight_badges():
    pages = read_pages(render_badges("Health Summit", [BADGE] * 9))

    assert [page.count("Maya Lind") for page in pages] == [8, 1]


@given(st.lists(st.text(max_size=100), min_size=8, max_size=8))
def test_any_text_yields_a_badge(texts):
    badges = [BADGE._replace(name=text, title=text, company=text) for text in texts]

    (page,) = read_pages(render_badges(texts[0], badges))

    assert page.count("P3W8N 6HZCA") == 8
