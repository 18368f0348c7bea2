"""Shard the list versions."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "list_versions", sa.Column("shard", sa.Integer(), nullable=False, server_default="0")
    )
    op.alter_column("list_versions", "shard", server_default=None)
    op.drop_constraint("pk_list_versions", "list_versions")
    op.create_primary_key("pk_list_versions", "list_versions", ["name", "shard"])


def downgrade() -> None:
    # A list without a version gets a new one on its next use.
    op.execute("DELETE FROM list_versions")
    op.drop_constraint("pk_list_versions", "list_versions")
    op.drop_column("list_versions", "shard")
    op.create_primary_key("pk_list_versions", "list_versions", ["name"])
