"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # The exclusion constraints compare UUIDs in a GiST index.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
        sa.UniqueConstraint("name", name=op.f("uq_categories_name")),
    )
    op.create_table(
        "deleted_emails",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_deleted_emails")),
    )
    op.create_table(
        "event",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("second_day", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("opens_at", sa.Time(), nullable=False),
        sa.Column("closes_at", sa.Time(), nullable=False),
        sa.Column("venue_name", sa.Text(), nullable=False),
        sa.Column("venue_address", sa.Text(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("meeting_points", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("support_email", sa.Text(), nullable=False),
        sa.Column("code_of_conduct", sa.Text(), nullable=False),
        sa.Column("privacy_text", sa.Text(), nullable=False),
        sa.CheckConstraint("first_day < second_day", name=op.f("ck_event_days_ordered")),
        sa.CheckConstraint("id = 1", name=op.f("ck_event_single_row")),
        sa.CheckConstraint("opens_at < closes_at", name=op.f("ck_event_hours_ordered")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event")),
    )
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("participants", "programme", name="importkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "reading",
                "ready",
                "importing",
                "done",
                "failed",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column("column_overrides", sa.JSON(), nullable=False),
        sa.Column("preview", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("counts", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("lost_reservation_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("error", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_jobs")),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_name", sa.Text(), nullable=False),
        sa.Column("arguments_json", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_table(
        "list_versions",
        sa.Column(
            "name",
            sa.Enum(
                "event",
                "categories",
                "sessions",
                "exhibitors",
                "directory",
                name="sharedlist",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_list_versions")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "redeemed_challenges",
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("nonce", name=op.f("pk_redeemed_challenges")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("day", sa.Integer(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column("track", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "talk",
                "panel",
                "workshop",
                "break",
                name="sessiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("scheduled", "cancelled", name="sessionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column("reserved_count", sa.Integer(), nullable=False),
        sa.Column("previous_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_room", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(type = 'workshop') = (capacity IS NOT NULL)",
            name=op.f("ck_sessions_workshop_capacity"),
        ),
        sa.CheckConstraint("day IN (1, 2)", name=op.f("ck_sessions_day_valid")),
        sa.CheckConstraint(
            "reserved_count BETWEEN 0 AND coalesce(capacity, 0)",
            name=op.f("ck_sessions_seat_count"),
        ),
        sa.CheckConstraint('start < "end"', name=op.f("ck_sessions_interval_ordered")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint("external_id", name=op.f("uq_sessions_external_id")),
    )
    op.create_table(
        "exhibitors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("stand", sa.Text(), nullable=False),
        sa.Column("category_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("products", sa.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["logo_id"], ["media.id"], name=op.f("fk_exhibitors_logo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exhibitors")),
    )
    op.create_table(
        "import_pages",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "add", "update", "skip", "unchanged", name="action", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("rows", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["import_jobs.id"], name=op.f("fk_import_pages_job_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("job_id", "action", "index", name=op.f("pk_import_pages")),
    )
    op.create_table(
        "polls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "open", "closed", name="pollstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_polls_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_polls")),
    )
    op.create_index(op.f("ix_polls_session_id"), "polls", ["session_id"], unique=False)
    op.create_table(
        "lead_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("exhibitor_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("csv", sa.Text(), nullable=True),
        sa.Column("html", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["exhibitor_id"],
            ["exhibitors.id"],
            name=op.f("fk_lead_exports_exhibitor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lead_exports")),
    )
    op.create_table(
        "poll_options",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("poll_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["poll_id"], ["polls.id"], name=op.f("fk_poll_options_poll_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_poll_options")),
        sa.UniqueConstraint("poll_id", "id", name=op.f("uq_poll_options_poll_id_id")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "attendee",
                "speaker",
                "exhibitor",
                "organizer",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("exhibitor_id", sa.Uuid(), nullable=True),
        sa.Column("offer_category_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("seek_category_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("networking_opt_in", sa.Boolean(), nullable=False),
        sa.Column("share_email_with_exhibitors", sa.Boolean(), nullable=False),
        sa.Column("badge_code", sa.Text(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("onboarded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("email = btrim(email)", name=op.f("ck_users_email_trimmed")),
        sa.ForeignKeyConstraint(
            ["exhibitor_id"],
            ["exhibitors.id"],
            name=op.f("fk_users_exhibitor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["media.id"], name=op.f("fk_users_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("badge_code", name=op.f("uq_users_badge_code")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_exhibitor_id"), "users", ["exhibitor_id"], unique=False)
    op.create_index(op.f("ix_users_photo_id"), "users", ["photo_id"], unique=False)
    op.create_index(op.f("ix_users_push_token"), "users", ["push_token"], unique=False)
    op.create_table(
        "access_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_access_tokens_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_tokens")),
    )
    op.create_index(op.f("ix_access_tokens_user_id"), "access_tokens", ["user_id"], unique=False)
    op.create_table(
        "badge_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "ready", "failed", name="badgeexportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("badge_count", sa.Integer(), nullable=False),
        sa.Column("unprintable_names", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_badge_exports_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_badge_exports")),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_users_differ")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "contact_withdrawals",
        sa.Column("exhibitor_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["exhibitor_id"],
            ["exhibitors.id"],
            name=op.f("fk_contact_withdrawals_exhibitor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_contact_withdrawals_user_id")
        ),
        sa.PrimaryKeyConstraint("exhibitor_id", "user_id", name=op.f("pk_contact_withdrawals")),
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "first_user_id < second_user_id", name=op.f("ck_conversations_users_ordered")
        ),
        sa.ForeignKeyConstraint(
            ["first_user_id"], ["users.id"], name=op.f("fk_conversations_first_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["second_user_id"], ["users.id"], name=op.f("fk_conversations_second_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "first_user_id",
            "second_user_id",
            name=op.f("uq_conversations_first_user_id_second_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_conversations_second_user_id"), "conversations", ["second_user_id"], unique=False
    )
    op.create_table(
        "imported_speakers",
        sa.Column("reference_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_imported_speakers_user_id")
        ),
        sa.PrimaryKeyConstraint("reference_hash", name=op.f("pk_imported_speakers")),
    )
    op.create_table(
        "leads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("exhibitor_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("captured_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "app_qr",
                "badge",
                "manual",
                "self_share",
                name="leadsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name_snapshot", sa.Text(), nullable=False),
        sa.Column("company_snapshot", sa.Text(), nullable=False),
        sa.Column("self_shared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("overflow_notes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "rating",
            sa.Enum("hot", "warm", "cold", name="leadrating", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(note) <= 2000", name=op.f("ck_leads_note_length")),
        sa.ForeignKeyConstraint(
            ["captured_by_id"], ["users.id"], name=op.f("fk_leads_captured_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["exhibitor_id"],
            ["exhibitors.id"],
            name=op.f("fk_leads_exhibitor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_leads_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leads")),
        sa.UniqueConstraint("exhibitor_id", "user_id", name=op.f("uq_leads_exhibitor_id_user_id")),
    )
    op.create_index(op.f("ix_leads_captured_by_id"), "leads", ["captured_by_id"], unique=False)
    op.create_index(op.f("ix_leads_user_id"), "leads", ["user_id"], unique=False)
    op.create_table(
        "meetings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("invitee_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "cancelled",
                name="meetingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("requester_id <> invitee_id", name=op.f("ck_meetings_two_people")),
        sa.CheckConstraint('start < "end"', name=op.f("ck_meetings_times_ordered")),
        sa.ForeignKeyConstraint(["invitee_id"], ["users.id"], name=op.f("fk_meetings_invitee_id")),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_meetings_requester_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meetings")),
    )
    op.create_index(op.f("ix_meetings_invitee_id"), "meetings", ["invitee_id"], unique=False)
    op.create_index(op.f("ix_meetings_requester_id"), "meetings", ["requester_id"], unique=False)
    op.create_index(
        "uq_meetings_pending_pair",
        "meetings",
        [
            sa.literal_column("least(requester_id, invitee_id)"),
            sa.literal_column("greatest(requester_id, invitee_id)"),
        ],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "notification_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reminders", sa.Boolean(), nullable=False),
        sa.Column("messages", sa.Boolean(), nullable=False),
        sa.Column("meeting_updates", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_settings_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_settings")),
    )
    op.create_table(
        "notifications",
        sa.Column("row_id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "audience",
            sa.Enum("all", "role", "user", name="audience", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "attendee",
                "speaker",
                "exhibitor",
                "organizer",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder",
                "announcement",
                "programme_change",
                "seat",
                "meeting",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient_count", sa.Integer(), nullable=True),
        sa.Column("send_email", sa.Boolean(), nullable=True),
        sa.CheckConstraint(
            "(audience = 'role') = (role IS NOT NULL)", name=op.f("ck_notifications_audience_role")
        ),
        sa.CheckConstraint(
            "(audience = 'user') = (user_id IS NOT NULL)",
            name=op.f("ck_notifications_audience_user"),
        ),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_notifications_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("user_id", "id", name=op.f("uq_notifications_user_id_id")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        "uq_notifications_broadcast",
        "notifications",
        ["id"],
        unique=True,
        postgresql_where="user_id IS NULL",
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("aaguid", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("anonymous", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "answered", "hidden", name="questionstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("upvote_count", sa.Integer(), nullable=False),
        sa.Column("upvote_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("upvote_count >= 0", name=op.f("ck_questions_upvote_count")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_questions_author_id")),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_questions_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
        sa.UniqueConstraint(
            "session_id", "author_id", "text", name=op.f("uq_questions_session_id_author_id_text")
        ),
    )
    op.create_index(op.f("ix_questions_author_id"), "questions", ["author_id"], unique=False)
    op.create_table(
        "ratings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars")),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_ratings_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ratings_user_id")),
        sa.PrimaryKeyConstraint("user_id", "session_id", name=op.f("pk_ratings")),
    )
    op.create_index(op.f("ix_ratings_session_id"), "ratings", ["session_id"], unique=False)
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "confirmed", "cancelled", name="reservationstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("during", postgresql.TSTZRANGE(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.column("during"), "&&"),
            where=sa.text("status = 'confirmed'"),
            using="gist",
            name="ex_reservations_overlap",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_reservations_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reservations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservations")),
    )
    op.create_index(
        op.f("ix_reservations_session_id"), "reservations", ["session_id"], unique=False
    )
    op.create_index(op.f("ix_reservations_user_id"), "reservations", ["user_id"], unique=False)
    op.create_table(
        "retired_badge_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_retired_badge_codes_user_id")
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_retired_badge_codes")),
    )
    op.create_index(
        op.f("ix_retired_badge_codes_user_id"), "retired_badge_codes", ["user_id"], unique=False
    )
    op.create_table(
        "schedule_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_schedule_items_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_schedule_items_user_id")),
        sa.PrimaryKeyConstraint("user_id", "session_id", name=op.f("pk_schedule_items")),
    )
    op.create_index(
        op.f("ix_schedule_items_session_id"), "schedule_items", ["session_id"], unique=False
    )
    op.create_table(
        "session_speakers",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_session_speakers_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_session_speakers_user_id")
        ),
        sa.PrimaryKeyConstraint("session_id", "user_id", name=op.f("pk_session_speakers")),
    )
    op.create_index(
        op.f("ix_session_speakers_user_id"), "session_speakers", ["user_id"], unique=False
    )
    op.create_table(
        "share_graphics",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Integer(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "template_id BETWEEN 1 AND 3", name=op.f("ck_share_graphics_template_valid")
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media.id"], name=op.f("fk_share_graphics_image_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_share_graphics_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_share_graphics")),
        sa.UniqueConstraint(
            "user_id", "template_id", name=op.f("uq_share_graphics_user_id_template_id")
        ),
    )
    op.create_index(
        op.f("ix_share_graphics_image_id"), "share_graphics", ["image_id"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sign_in_codes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_user_id"), "sign_in_codes", ["user_id"], unique=False)
    op.create_table(
        "stand_views",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("exhibitor_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("viewed_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["exhibitor_id"],
            ["exhibitors.id"],
            name=op.f("fk_stand_views_exhibitor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_stand_views_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stand_views")),
        sa.UniqueConstraint(
            "exhibitor_id",
            "viewed_on",
            "user_id",
            name=op.f("uq_stand_views_exhibitor_id_viewed_on_user_id"),
        ),
    )
    op.create_index(op.f("ix_stand_views_user_id"), "stand_views", ["user_id"], unique=False)
    op.create_table(
        "votes",
        sa.Column("poll_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("option_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["poll_id", "option_id"],
            ["poll_options.poll_id", "poll_options.id"],
            name=op.f("fk_votes_poll_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_votes_user_id")),
        sa.PrimaryKeyConstraint("poll_id", "user_id", name=op.f("pk_votes")),
    )
    op.create_index(op.f("ix_votes_option_id"), "votes", ["option_id"], unique=False)
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_waitlist_entries_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_waitlist_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
        sa.UniqueConstraint(
            "session_id", "user_id", name=op.f("uq_waitlist_entries_session_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_waitlist_entries_user_id"), "waitlist_entries", ["user_id"], unique=False
    )
    op.create_table(
        "lead_operations",
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_lead_operations_lead_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["users.id"], name=op.f("fk_lead_operations_staff_id")
        ),
        sa.PrimaryKeyConstraint("staff_id", "id", name=op.f("pk_lead_operations")),
    )
    op.create_index(
        op.f("ix_lead_operations_lead_id"), "lead_operations", ["lead_id"], unique=False
    )
    op.create_table(
        "meeting_bookings",
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("during", postgresql.TSTZRANGE(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.column("during"), "&&"),
            using="gist",
            name="ex_meeting_bookings_overlap",
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meetings.id"],
            name=op.f("fk_meeting_bookings_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_meeting_bookings_user_id")
        ),
        sa.PrimaryKeyConstraint("meeting_id", "user_id", name=op.f("pk_meeting_bookings")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "visible", "hidden", "deleted", name="messagestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("restored_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_messages_author_id")),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "revision", name=op.f("uq_messages_conversation_id_revision")
        ),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
    )
    op.create_index(op.f("ix_messages_author_id"), "messages", ["author_id"], unique=False)
    op.create_table(
        "notification_reads",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("notification_row_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_row_id"],
            ["notifications.row_id"],
            name=op.f("fk_notification_reads_notification_row_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_reads_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "notification_row_id", name=op.f("pk_notification_reads")
        ),
    )
    op.create_index(
        op.f("ix_notification_reads_notification_row_id"),
        "notification_reads",
        ["notification_row_id"],
        unique=False,
    )
    op.create_table(
        "read_marks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_read_marks_conversation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_read_marks_user_id")),
        sa.PrimaryKeyConstraint("user_id", "conversation_id", name=op.f("pk_read_marks")),
    )
    op.create_table(
        "upvotes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_upvotes_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_upvotes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "question_id", name=op.f("pk_upvotes")),
    )
    op.create_index(op.f("ix_upvotes_question_id"), "upvotes", ["question_id"], unique=False)
    op.create_table(
        "message_reports",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "misleading",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_message_reports_message_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_message_reports_reporter_id")
        ),
        sa.PrimaryKeyConstraint("message_id", "reporter_id", name=op.f("pk_message_reports")),
    )
    op.create_index(
        "ix_message_reports_open",
        "message_reports",
        ["message_id"],
        unique=False,
        postgresql_where="resolved_at IS NULL",
    )
    # Added last, because users and media reference each other.
    op.create_foreign_key("fk_media_owner_id", "media", "users", ["owner_id"], ["id"])


def downgrade() -> None:
    op.drop_constraint("fk_media_owner_id", "media")
    op.drop_index(
        "ix_message_reports_open",
        table_name="message_reports",
        postgresql_where="resolved_at IS NULL",
    )
    op.drop_table("message_reports")
    op.drop_index(op.f("ix_upvotes_question_id"), table_name="upvotes")
    op.drop_table("upvotes")
    op.drop_table("read_marks")
    op.drop_index(
        op.f("ix_notification_reads_notification_row_id"), table_name="notification_reads"
    )
    op.drop_table("notification_reads")
    op.drop_index(op.f("ix_messages_author_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_table("meeting_bookings")
    op.drop_index(op.f("ix_lead_operations_lead_id"), table_name="lead_operations")
    op.drop_table("lead_operations")
    op.drop_index(op.f("ix_waitlist_entries_user_id"), table_name="waitlist_entries")
    op.drop_table("waitlist_entries")
    op.drop_index(op.f("ix_votes_option_id"), table_name="votes")
    op.drop_table("votes")
    op.drop_index(op.f("ix_stand_views_user_id"), table_name="stand_views")
    op.drop_table("stand_views")
    op.drop_index(op.f("ix_sign_in_codes_user_id"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_share_graphics_image_id"), table_name="share_graphics")
    op.drop_table("share_graphics")
    op.drop_index(op.f("ix_session_speakers_user_id"), table_name="session_speakers")
    op.drop_table("session_speakers")
    op.drop_index(op.f("ix_schedule_items_session_id"), table_name="schedule_items")
    op.drop_table("schedule_items")
    op.drop_index(op.f("ix_retired_badge_codes_user_id"), table_name="retired_badge_codes")
    op.drop_table("retired_badge_codes")
    op.drop_index(op.f("ix_reservations_user_id"), table_name="reservations")
    op.drop_index(op.f("ix_reservations_session_id"), table_name="reservations")
    op.drop_table("reservations")
    op.drop_index(op.f("ix_ratings_session_id"), table_name="ratings")
    op.drop_table("ratings")
    op.drop_index(op.f("ix_questions_author_id"), table_name="questions")
    op.drop_table("questions")
    op.drop_index(op.f("ix_passkeys_user_id"), table_name="passkeys")
    op.drop_table("passkeys")
    op.drop_index(
        "uq_notifications_broadcast", table_name="notifications", postgresql_where="user_id IS NULL"
    )
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("notification_settings")
    op.drop_index(
        "uq_meetings_pending_pair",
        table_name="meetings",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_meetings_requester_id"), table_name="meetings")
    op.drop_index(op.f("ix_meetings_invitee_id"), table_name="meetings")
    op.drop_table("meetings")
    op.drop_index(op.f("ix_leads_user_id"), table_name="leads")
    op.drop_index(op.f("ix_leads_captured_by_id"), table_name="leads")
    op.drop_table("leads")
    op.drop_table("imported_speakers")
    op.drop_index(op.f("ix_conversations_second_user_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_table("contact_withdrawals")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("badge_exports")
    op.drop_index(op.f("ix_access_tokens_user_id"), table_name="access_tokens")
    op.drop_table("access_tokens")
    op.drop_index(op.f("ix_users_push_token"), table_name="users")
    op.drop_index(op.f("ix_users_photo_id"), table_name="users")
    op.drop_index(op.f("ix_users_exhibitor_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("poll_options")
    op.drop_table("lead_exports")
    op.drop_index(op.f("ix_polls_session_id"), table_name="polls")
    op.drop_table("polls")
    op.drop_table("import_pages")
    op.drop_table("exhibitors")
    op.drop_table("sessions")
    op.drop_table("redeemed_challenges")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_table("list_versions")
    op.drop_table("jobs")
    op.drop_table("import_jobs")
    op.drop_table("event")
    op.drop_table("deleted_emails")
    op.drop_table("categories")
