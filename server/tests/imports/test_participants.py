import pytest

from health_summit.accounts.models import DeletedEmail, Role, User
from health_summit.core.hashing import compute_keyed_hash
from health_summit.core.transaction import open_transaction
from health_summit.extensions import db
from health_summit.imports.models import ImportKind
from health_summit.imports.service import plan_import, read_file
from tests.imports.support import (
    get_names_by_email,
    get_user_by_email,
    import_participants,
    list_outcomes,
)
from tests.support.clients import ApiClient
from tests.support.database import count_rows, record_queries, reload_row
from tests.support.factories import UserFactory

EXPORTS = {
    "Eventbrite": "First Name,Last Name,Email,Attendee #,Attendee Status,Company\n"
    "Ada,Obi,Ada@Example.org ,1,Attending,Vita\nBo,Ek,bo@example.org,2,Not Attending,Vita",
    "pretix": "Status,Email,Attendee name,Attendee email,Company,Company\n"
    "paid,buyer@example.org,Ada Obi,ada@example.org,Vita,Accounts\ncanceled,bo@example.org,Bo,,,",
    "Tito": "Ticket Full Name,Ticket Email,Ticket Company Name,Void Status,Order Name,Order Email\n"
    "Ada Obi,,Vita,,Buyer,ada@example.org\nBo,bo@example.org,,voided,Buyer,ada@example.org",
    "Luma": "name,first_name,last_name,email,approval_status,company\n"
    "Ada Obi,Obi,Ada,ada@example.org,approved,Vita\nBo,,,bo@example.org,declined,",
    "name and surname": "Name,Surname,Mail,Firma,Status\n"
    "Ada,Obi,mailto:ada@example.org,Vita,\nBo,Ek,bo@example.org,,Cancelled",
    "first name and name": "Vorname,Name,E-Mail,Firma,Status\n"
    "Ada,Obi,ada@example.org,Vita,\nBo,Ek,bo@example.org,,storniert",
}


@pytest.mark.parametrize("content", EXPORTS.values(), ids=EXPORTS)
def test_an_export_adds_those_who_attend(content):
    rows = import_participants(content)

    user = get_user_by_email("ada@example.org")
    assert list_outcomes(rows) == ["add", "skip not_attending"]
    assert (user.name, user.company) == ("Ada Obi", "Vita")


def test_a_given_name_that_occurs_in_the_family_name_is_kept():
    import_participants("First name,Name,Email\nJan,Jansen,jan@example.org")

    assert get_names_by_email() == {"jan@example.org": "Jan Jansen"}


@pytest.mark.parametrize(
    ("cell", "expected_title"), [("Prof. Dr.", ""), ("Ms", ""), ("MS nurse", "MS nurse")]
)
def test_an_honorific_is_not_a_job_title(cell, expected_title):
    import_participants(f"Title,Name,Email\n{cell},Ada Obi,ada@example.org")

    assert get_user_by_email("ada@example.org").title == expected_title


def test_new_users_have_their_own_badge_code_and_no_opt_ins():
    import_participants("Name,Email\nAda,ada@example.org\nBo,bo@example.org")

    ada, bo = get_user_by_email("ada@example.org"), get_user_by_email("bo@example.org")
    assert ada.badge_code != bo.badge_code
    assert (ada.networking_opt_in, ada.share_email_with_exhibitors) == (False, False)
    assert ada.onboarded_at is None


@pytest.mark.parametrize(
    ("line", "expected_outcome"),
    [
        ("Bo,", "skip missing_value"),
        (",bo@example.org", "skip missing_value"),
        ("Bo,bo at example", "skip invalid_email"),
        ("B" * 101 + ",bo@example.org", "skip value_too_long"),
        ("Ada,ADA@example.org", "skip duplicate_of_line"),
        ("Bo,ada@example.org", "skip shares_email_with_line"),
        ("Bo,bo@example.org," + "x" * 121, "add value_truncated"),
        ("Bo,bo@example.org,,Cardiologist", "add unknown_role"),
    ],
)
def test_a_flawed_row_is_reported_and_the_others_are_imported(line, expected_outcome):
    rows = import_participants(f"Name,Email,Company,Role\nAda,ada@example.org\n{line}")

    assert list_outcomes(rows) == ["add", expected_outcome]
    assert get_user_by_email("ada@example.org").name == "Ada"


def test_a_shared_address_stays_with_its_registered_owner():
    import_participants("Name,Email\nAda,office@example.org\nBo,office@example.org")

    rows = import_participants("Name,Email\nBo,office@example.org\nAda,office@example.org")

    assert list_outcomes(rows) == ["skip shares_email_with_line", "unchanged"]


def test_the_buyer_keeps_their_address_against_a_ticket_without_one():
    import_participants(
        "Email,Attendee name,Attendee email\nada@example.org,Bo,\n"
        "ada@example.org,Ada,ada@example.org"
    )

    assert get_names_by_email() == {"ada@example.org": "Ada"}


def test_importing_again_updates_and_an_empty_cell_erases_nothing():
    import_participants("Name,Email,Company,Job title\nAda,ada@example.org,Vita,Nurse")
    badge_code = get_user_by_email("ada@example.org").badge_code

    rows = import_participants("Name,Email,Company,Job title\nAda,ada@example.org,Somna,")

    user = get_user_by_email("ada@example.org")
    assert rows[0].previous_values == {"company": "Vita"}
    assert (user.company, user.title, user.badge_code) == ("Somna", "Nurse", badge_code)


def test_an_onboarded_profile_is_kept():
    user = UserFactory(name="Dr Ada Obi")

    rows = import_participants(f"Name,Email\nAda,{user.email}")

    assert list_outcomes(rows) == ["unchanged profile_kept"]
    assert user.name == "Dr Ada Obi"


def test_a_profile_saved_between_planning_and_writing_is_kept():
    user = UserFactory(onboarded_at=None)
    client = ApiClient(user)
    file = read_file(ImportKind.PARTICIPANTS, f"Name,Email\nAda,{user.email}".encode(), {})

    with open_transaction():
        plan = plan_import(file, will_write=True)
        client.post("/me/onboarding", json={"name": "Dr Ada Obi", "acceptsCodeOfConduct": True})
        plan.write()

    assert reload_row(user).name == "Dr Ada Obi"


@pytest.mark.parametrize(
    ("stored_role", "file_role", "expected_role"),
    [
        ("attendee", "Speakers", Role.SPEAKER),
        ("attendee", "Organizer", Role.ATTENDEE),
        ("organizer", "Attendee", Role.ORGANIZER),
        ("organizer", "Speaker", Role.ORGANIZER),
        ("speaker", "Attendee", Role.SPEAKER),
    ],
)
def test_a_file_only_makes_attendees_speakers_or_exhibitors(stored_role, file_role, expected_role):
    user = UserFactory(role=stored_role)

    import_participants(f"Name,Email,Role\n{user.name},{user.email},{file_role}")

    assert user.role is expected_role


def test_a_user_whose_role_changes_is_told(client, user):
    socket = client.connect_socket()

    import_participants(f"Name,Email,Role\n{user.name},{user.email},Speaker")

    assert socket.get_payloads("account:changed") == [{}]


def test_a_deleted_person_is_not_brought_back():
    db.session.add(DeletedEmail(email_hash=compute_keyed_hash("ada@example.org")))

    rows = import_participants("Name,Email\nAda,Ada@example.org")

    assert list_outcomes(rows) == ["skip deleted_email"]
    assert count_rows(User) == 0


def test_a_cancellation_after_an_earlier_import_is_pointed_out(user):
    rows = import_participants(f"Name,Email,Status\nAda,{user.email},Refunded")

    assert list_outcomes(rows) == ["skip not_attending still_registered"]


def test_a_speaker_without_an_address_gets_it_from_the_list():
    speaker = UserFactory(name="Dr Ada Obi", email=None, role="speaker", onboarded_at=None)

    import_participants("Name,Email\nAda Obi,ada@example.org")

    assert (speaker.email, count_rows(User)) == ("ada@example.org", 1)


def test_a_speaker_gets_neither_address_of_two_namesakes():
    speaker = UserFactory(name="Ada Obi", email=None, role="speaker", onboarded_at=None)

    import_participants("Name,Email\nAda Obi,ada@example.org\nAda Obi,obi@example.org")

    assert (speaker.email, count_rows(User)) == (None, 3)


def test_the_query_count_is_independent_of_the_row_count():
    def count_queries(row_count):
        lines = (f"Ada,{row_count}.{index}@example.org\n" for index in range(row_count))
        with record_queries() as statements:
            import_participants("Name,Email\n" + "".join(lines))
        return len(statements)

    assert count_queries(2000) == count_queries(2)
