from io import BytesIO

from PIL import Image


def create_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client, content):
    return client.post("/media", data={"file": (BytesIO(content), "photo")})
