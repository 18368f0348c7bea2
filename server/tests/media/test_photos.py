from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.media.support import create_image, upload_photo
from tests.support.clients import ApiClient, get_error
from tests.support.factories import UserFactory

ROTATED_90_DEGREES = 6


def store_and_open(client, content):
    return Image.open(BytesIO(client.get(upload_photo(client, content).json["photoUrl"]).data))


def create_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES
    exif[ExifTags.Base.Artist] = "Maya Lind"
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_supported_format_is_stored_as_jpeg(client, image_format):
    assert store_and_open(client, create_image(image_format=image_format)).format == "JPEG"


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_photo_is_rotated_upright(client, image_format):
    content = create_image((40, 20), image_format, exif=create_exif().tobytes())

    assert store_and_open(client, content).size == (20, 40)


def test_metadata_is_removed(client):
    assert dict(store_and_open(client, create_image(exif=create_exif())).getexif()) == {}


def test_large_photo_is_scaled_down(client):
    assert store_and_open(client, create_image((2880, 1440))).size == (720, 360)


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"not an image", (422, "image_unreadable"), id="text"),
        pytest.param(create_image((400, 400))[:700], (422, "image_unreadable"), id="truncated"),
        pytest.param(create_image((8000, 8000), "PNG", "1"), (422, "image_too_large"), id="pixels"),
        pytest.param(bytes(11 * 1024 * 1024), (413, "file_too_large"), id="bytes"),
    ],
)
def test_invalid_upload_is_refused_by_field_name(client, content, expected_error):
    response = upload_photo(client, content)

    assert get_error(response) == expected_error
    assert list(response.json["fields"]) == ["file"]


def test_replaced_photo_is_deleted(client):
    old_url, new_url = (upload_photo(client, create_image()).json["photoUrl"] for _ in range(2))
    client.patch("/me", json={"photoUrl": old_url})

    client.patch("/me", json={"photoUrl": new_url})

    assert (client.get(old_url).status_code, client.get("/me").json["photoUrl"]) == (404, new_url)


def test_another_users_upload_cannot_be_used(client):
    photo_url = upload_photo(ApiClient(UserFactory()), create_image()).json["photoUrl"]

    assert list(client.patch("/me", json={"photoUrl": photo_url}).json["fields"]) == ["photoUrl"]
