from io import BytesIO

from PIL import Image


def upload_graphic(client, template_id=1):
    content = BytesIO()
    Image.new("RGB", (1080, 1350), "green").save(content, "PNG")
    content.seek(0)
    return client.post(
        f"/me/share-graphics?templateId={template_id}", data={"file": (content, "graphic.png")}
    )
