"""Renders an exhibitor's leads as CSV, and as the HTML from which the app makes the PDF."""

import csv
import io
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from flask import render_template
from sqlalchemy import Row

from health_summit.core.clock import get_now
from health_summit.event.service import get_event, list_categories
from health_summit.leads.models import LeadSource
from health_summit.leads.queries import list_visible_leads
from health_summit.reports.statistics import UNRATED, build_report

# Without a byte order mark, Excel reads the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
CSV_COLUMNS = (
    "Name",
    "Job title",
    "Company",
    "E-mail",
    "Rating",
    "Tags",
    "Note",
    "Seeks",
    "Offers",
    "Source",
    "Captured by",
    "Captured at",
)
SOURCE_LABELS = {
    LeadSource.APP_QR: "QR code in the app",
    LeadSource.BADGE: "Printed badge",
    LeadSource.MANUAL: "Typed code",
    LeadSource.SELF_SHARE: "Left their contact",
}


def render_exports(exhibitor_id: UUID) -> tuple[str, str]:
    """Return the CSV and the HTML."""
    event = get_event()
    leads = list_visible_leads(exhibitor_id)
    category_names = {category.id: category.name for category in list_categories()}
    records = [format_lead(lead, category_names, event.zone) for lead in leads]
    html = render_template(
        "reports/lead_report.html",
        event=event,
        report=build_report(exhibitor_id),
        records=records,
        created_at=get_now().astimezone(event.zone),
    )
    return render_csv(records), html


def format_lead(
    lead: Row[Any], category_names: Mapping[UUID, str], zone: ZoneInfo
) -> dict[str, str]:
    """Return the text of each of `CSV_COLUMNS`."""

    def join_categories(category_ids: list[UUID]) -> str:
        return ", ".join(filter(None, map(category_names.get, category_ids)))

    return {
        "Name": lead.name,
        "Job title": lead.title,
        "Company": lead.company,
        "E-mail": lead.email or "",
        "Rating": (lead.rating or UNRATED).capitalize(),
        "Tags": ", ".join(lead.tags),
        "Note": "\n".join(filter(None, [lead.note, *lead.overflow_notes])),
        "Seeks": join_categories(lead.seek_category_ids),
        "Offers": join_categories(lead.offer_category_ids),
        "Source": SOURCE_LABELS[lead.source],
        "Captured by": lead.captured_by_name or "",
        "Captured at": f"{lead.captured_at.astimezone(zone):%Y-%m-%d %H:%M}",
    }


def render_csv(records: Sequence[Mapping[str, str]]) -> str:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(CSV_COLUMNS)
    writer.writerows([escape_formula(record[name]) for name in CSV_COLUMNS] for record in records)
    return BYTE_ORDER_MARK + output.getvalue()


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to `text` if a spreadsheet would evaluate it."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
