"""Index notifications by session, which the deletion of a session looks up."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index("ix_notifications_session_id", "notifications", ["session_id"])


def downgrade() -> None:
    op.drop_index("ix_notifications_session_id", "notifications")
