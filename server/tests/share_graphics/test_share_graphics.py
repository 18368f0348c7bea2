from functools import partial
from io import BytesIO

import pytest
from PIL import Image

from health_summit.media.models import Media
from health_summit.share_graphics.models import ShareGraphic
from tests.share_graphics.factories import upload_graphic
from tests.support.clients import get_error
from tests.support.database import count_rows, run_concurrently


def test_graphic_is_stored_at_full_size(client):
    graphic = upload_graphic(client, template_id=2).json

    image = Image.open(BytesIO(client.get(graphic["imageUrl"]).data))

    assert (graphic["templateId"], image.size) == (2, (1080, 1350))


def test_only_the_latest_graphic_per_template_is_kept(client):
    urls = [upload_graphic(client, template_id).json["imageUrl"] for template_id in (1, 2, 1)]

    assert [client.get(url).status_code for url in urls] == [404, 200, 200]


def test_concurrent_uploads_leave_one_graphic(client):
    responses = run_concurrently([partial(upload_graphic, client)] * 6)

    assert {response.status_code for response in responses} == {201}
    assert (count_rows(ShareGraphic), count_rows(Media)) == (1, 1)


@pytest.mark.parametrize("template_id", [0, 4, "first"])
def test_unknown_template_is_refused(client, template_id):
    response = upload_graphic(client, template_id)

    assert (response.status_code, list(response.json["fields"])) == (422, ["templateId"])


def test_file_that_is_no_image_is_refused(client):
    upload = {"file": (BytesIO(b"text"), "graphic.png")}

    response = client.post("/me/share-graphics?templateId=1", data=upload)

    assert get_error(response) == (422, "image_unreadable")
