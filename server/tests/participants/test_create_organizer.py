from health_summit.accounts.models import Role, User
from tests.support.clock import DEFAULT_TIME
from tests.support.database import count_rows, reload_row
from tests.support.factories import UserFactory


def run_command(app, email):
    return app.test_cli_runner().invoke(args=["create-organizer", email])


def test_first_organizer_is_created_once(app):
    results = [run_command(app, "Rosa@Example.org") for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 0]
    assert count_rows(User, email="rosa@example.org", role=Role.ORGANIZER) == 1


def test_existing_participant_is_promoted_and_reinstated(app):
    user = UserFactory(suspended_at=DEFAULT_TIME)

    run_command(app, user.email)

    assert (reload_row(user).role, user.is_active) == (Role.ORGANIZER, True)


def test_invalid_address_is_refused(app):
    result = run_command(app, "rosa")

    assert (result.exit_code, count_rows(User)) == (2, 0)
    assert "'rosa' is not an e-mail address" in result.output
