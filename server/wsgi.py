"""The production entry point, for gunicorn and the Flask CLI."""

import os

from werkzeug.middleware.proxy_fix import ProxyFix

from health_summit.app import create_app
from health_summit.config import load_production_config

app = create_app(load_production_config(os.environ))
app.wsgi_app = ProxyFix(app.wsgi_app)  # type: ignore[method-assign]
