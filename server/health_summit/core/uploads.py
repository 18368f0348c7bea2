"""Multipart file uploads."""

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from health_summit.errors import ApiError, InvalidInputError

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024

# Passed to `blueprint.doc(requestBody=...)` by a route that calls `read_uploaded_file`.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": {"type": "string", "format": "binary"}},
            }
        }
    },
}


class FileTooLargeError(ApiError):
    status = 413

    def __init__(self) -> None:
        message = f"The file exceeds {MAX_UPLOAD_BYTES} bytes."
        super().__init__("file_too_large", message, fields={"file": [message]})


def read_uploaded_file() -> bytes:
    """Return the content of the multipart field `file`, of at most `MAX_UPLOAD_BYTES`."""
    request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    try:
        upload = request.files.get("file")
    except RequestEntityTooLarge:
        raise FileTooLargeError from None
    if upload is None:
        raise InvalidInputError({"file": ["Missing multipart field."]})
    content = upload.stream.read()
    if len(content) > MAX_UPLOAD_BYTES:
        raise FileTooLargeError
    return content
