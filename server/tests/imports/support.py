"""Runs imports on text, and reads their results."""

from io import BytesIO

from openpyxl import Workbook
from sqlalchemy import select

from health_summit.accounts.models import User
from health_summit.core.transaction import open_transaction
from health_summit.extensions import db
from health_summit.imports.models import ImportKind
from health_summit.imports.service import plan_import, read_file


def import_file(kind, content):
    """Import `content` (text or bytes) and return the result of each row."""
    content = content.encode() if isinstance(content, str) else content
    with open_transaction():
        plan = plan_import(read_file(kind, content, {}), will_write=True)
        plan.write()
    db.session.expire_all()
    return plan.rows


def import_participants(content):
    return import_file(ImportKind.PARTICIPANTS, content)


def import_programme(content):
    return import_file(ImportKind.PROGRAMME, content)


def list_outcomes(rows):
    """Return each row's action, followed by the codes of its notes."""
    return [" ".join([row.action, *(note.code for note in row.notes)]) for row in rows]


def get_names_by_email():
    return {user.email: user.name for user in db.session.scalars(select(User))}


def get_user_by_email(email):
    return db.session.scalars(select(User).filter_by(email=email)).one()


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    stream = BytesIO()
    workbook.save(stream)
    return stream.getvalue()
