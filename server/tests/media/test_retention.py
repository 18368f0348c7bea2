import pytest

from health_summit.extensions import db
from health_summit.media.models import Media
from health_summit.media.tasks import REFERENCING_COLUMNS, delete_unused_uploads
from tests.media.support import create_image, upload_photo
from tests.share_graphics.factories import upload_graphic
from tests.support.clients import ApiClient
from tests.support.database import count_rows
from tests.support.factories import ExhibitorFactory, UserFactory


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (24, 0)])
def test_unused_upload_is_deleted_after_a_day(client, clock, age_hours, expected_count):
    upload_photo(client, create_image())
    clock.advance(hours=age_hours)

    delete_unused_uploads()

    assert count_rows(Media) == expected_count


def test_photo_logo_and_graphic_are_kept(clock):
    client = ApiClient(UserFactory(exhibitor_id=ExhibitorFactory().id))
    photo_url, logo_url = (upload_photo(client, create_image()).json["photoUrl"] for _ in range(2))
    client.patch("/me", json={"photoUrl": photo_url})
    client.patch("/me/stand", json={"logoUrl": logo_url})
    upload_graphic(client)
    clock.advance(days=2)

    delete_unused_uploads()

    assert count_rows(Media) == 3


def test_every_reference_to_an_image_keeps_it():
    foreign_keys = [key for table in db.metadata.tables.values() for key in table.foreign_keys]

    columns = {str(key.parent) for key in foreign_keys if key.references(Media.__table__)}

    assert columns == {str(column.expression) for column in REFERENCING_COLUMNS}
