"""Writes openapi.json."""

import json
from pathlib import Path

from dev.app import create_dev_app
from health_summit.core.openapi import get_openapi_document

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = get_openapi_document(create_dev_app())
    OUTPUT_PATH.write_text(json.dumps(document, indent=2, sort_keys=True) + "\n")
