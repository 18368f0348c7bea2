"""The development entry point: `python -m dev serve`, `reset` or `flask ARGUMENTS`."""

import sys

if sys.argv[1:2] == ["serve"]:
    from gevent import monkey

    # Must precede the import of psycopg, which otherwise blocks the event loop.
    monkey.patch_all()

from dev.commands import cli

cli()
