from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import text

from health_summit.core.shared_lists import SharedList, get_list_version, replace_list_version
from health_summit.extensions import db
from tests.support.factories import UserFactory


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_participant_of_the_first_schema_is_found_after_the_upgrade(organizer_client):
    user = UserFactory(name="Łucja Weiß")
    downgrade(revision="0001")

    upgrade()

    page = organizer_client.get("/organizer/participants?search=lucja+weiss").json
    assert [item["id"] for item in page["items"]] == [str(user.id)]


def test_list_version_of_the_first_schema_changes_after_the_upgrade():
    downgrade(revision="0001")
    db.session.execute(text("INSERT INTO list_versions VALUES ('sessions', gen_random_uuid())"))
    db.session.commit()

    upgrade()

    previous_version = get_list_version(SharedList.SESSIONS)
    replace_list_version(SharedList.SESSIONS)
    assert get_list_version(SharedList.SESSIONS) != previous_version
