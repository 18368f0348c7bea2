"""Settings for `gunicorn wsgi:app`."""

import gc
import os

import gevent

bind = os.environ.get("BIND_ADDRESS", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# gevent must patch the standard library before psycopg is imported, so `preload_app` stays off.
worker_class = "gevent"
worker_connections = 10_000
graceful_timeout = 5
# With the defaults, a burst of connections is partly dropped and spread unevenly over workers.
keepalive = 75
backlog = 4096
reuse_port = True
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # No socket is served during a garbage collection, so collections are kept short and rare.
    gc.freeze()
    gc.set_threshold(20_000)
    # Otherwise gevent records a stack trace for each greenlet, and every socket has four.
    gevent.config.track_greenlet_tree = False
