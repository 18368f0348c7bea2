"""Runs the backup and restore commands of docs/deployment.md."""

import subprocess
from io import BytesIO

from PIL import Image

from dev.database import create_database
from dev.stack import ProductionStack, find_free_port, run_processes
from tests.faults.support.clients import HttpClient
from tests.faults.support.postgresql import find_program


def upload_photo(client):
    photo = BytesIO()
    Image.new("RGB", (64, 64), "teal").save(photo, "JPEG")
    return client.post("/media", files={"file": ("photo.jpg", photo.getvalue())})["photoUrl"]


def test_restored_dump_serves_the_same_data_to_the_same_token(deployment, attendee, tmp_path):
    paths = ["/me", "/event", "/conversations", upload_photo(attendee)]
    dump_path = tmp_path / "backup.dump"
    restored_url = deployment.get_database_url("restored")

    dump_options = ["--format=custom", f"--file={dump_path}", deployment.database_url]
    subprocess.run([find_program("pg_dump"), *dump_options], check=True)
    create_database(restored_url)
    restore_options = ["--no-owner", "--single-transaction", f"--dbname={restored_url}", dump_path]
    subprocess.run([find_program("pg_restore"), *restore_options], check=True)

    stack, port = ProductionStack(restored_url, tmp_path), find_free_port()
    restored_client = HttpClient(port, attendee.token)
    with run_processes(stack.create_redis(), stack.create_gunicorn(port, worker_count=1)):
        assert list(map(restored_client.get, paths)) == list(map(attendee.get, paths))
