"""Long per-user lists. PostgreSQL builds their JSON, because marshmallow would block the worker."""

from typing import Any

from flask import Response, request
from marshmallow import Schema
from sqlalchemy import ColumnElement, Select, Subquery, Text, cast, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.sql.selectable import LateralFromClause

from health_summit.core.compression import compress_bytes


def build_json_item(rows: Subquery, schema: Schema) -> LateralFromClause:
    """Return each of `rows` under the JSON names of `schema`. It needs a column per field."""
    columns = (rows.c[name].label(field.data_key) for name, field in schema.fields.items())
    return select(*columns).correlate(rows).lateral("item")


def select_json_list(rows: Subquery, schema: Schema, *order: ColumnElement[Any]) -> Select[str]:
    """Select `rows` as a JSON array of `schema`, in `order`."""
    item = build_json_item(rows, schema)
    json_array = func.json_agg(aggregate_order_by(item.table_valued(), *order))
    return select(func.coalesce(cast(json_array, Text), "[]")).select_from(rows.join(item, true()))


def build_json_response(json_text: str) -> Response:
    """Return `json_text`, compressed if the client accepts gzip."""
    response = Response(json_text, mimetype="application/json")
    if request.accept_encodings["gzip"]:
        response.content_encoding = "gzip"
        response.set_data(compress_bytes(response.get_data(), level=1))
    return response
