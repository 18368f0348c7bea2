"""Store the folded text by which participants are searched and sorted."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

FOLDED_TEXT = """
    CASE WHEN octet_length({text}) = length({text}) THEN lower({text})
    ELSE replace(replace(replace(translate(
        regexp_replace(lower(normalize({text}, NFKD)), '[\u0300-\u036f]', '', 'g'),
        'łøđðħıςʼ’', 'loddhiσ'''''), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe')
    END
"""
SOURCES_BY_COLUMN = {
    "folded_name": "name",
    "search_text": "name || ' ' || company || ' ' || coalesce(email, '') || ' ' || badge_code",
}


def upgrade() -> None:
    for name, source in SOURCES_BY_COLUMN.items():
        expression = sa.Computed(FOLDED_TEXT.format(text=source), persisted=True)
        op.add_column("users", sa.Column(name, sa.Text(), expression, nullable=False))
    op.create_index("ix_users_folded_name", "users", ["folded_name"])


def downgrade() -> None:
    for name in SOURCES_BY_COLUMN:
        op.drop_column("users", name)
