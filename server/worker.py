"""The production entry point for Celery: `celery -A worker worker` and `celery -A worker beat`."""

import os

from health_summit.app import create_app
from health_summit.config import load_production_config

# Celery's prefork pool is not patched by gevent.
config = load_production_config(os.environ) | {"SOCKETIO_ASYNC_MODE": "threading"}
celery = create_app(config).extensions["celery"]
