from health_summit.accounts.badge_codes import generate_badge_code

SAMPLE_COUNT = 1000


def test_codes_have_ten_characters():
    assert {len(generate_badge_code()) for _ in range(SAMPLE_COUNT)} == {10}


def test_codes_hold_no_look_alike():
    characters = set("".join(generate_badge_code() for _ in range(SAMPLE_COUNT)))

    assert characters.isdisjoint("0O1IL")


def test_codes_do_not_repeat():
    assert len({generate_badge_code() for _ in range(SAMPLE_COUNT)}) == SAMPLE_COUNT
