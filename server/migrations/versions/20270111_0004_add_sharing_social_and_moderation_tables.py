"""Add sharing, social and moderation tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE SEQUENCE design_share_sequence")
    op.create_table(
        "popular_rankings",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("design_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_popular_rankings")),
    )
    op.create_index(
        op.f("ix_popular_rankings_computed_at"), "popular_rankings", ["computed_at"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "dismiss",
                "remove",
                "feature",
                "unfeature",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum("design", "comment", name="targettype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_actor_id"), "audit_entries", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_target_id"), "audit_entries", ["target_id"], unique=False
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("design_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("preset_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "visible", "hidden", "removed", name="commentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("hidden_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(
            ["design_id"], ["designs.id"], name=op.f("fk_comments_design_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["hidden_by_user_id"], ["users.id"], name=op.f("fk_comments_hidden_by_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comments_design_id_sequence"), "comments", ["design_id", "sequence"], unique=False
    )
    op.create_table(
        "likes",
        sa.Column("design_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["design_id"], ["designs.id"], name=op.f("fk_likes_design_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_likes_user_id")),
        sa.PrimaryKeyConstraint("design_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(
        op.f("ix_likes_created_at_design_id"), "likes", ["created_at", "design_id"], unique=False
    )
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "like",
                "comment",
                "remix",
                "featured",
                "removed",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("design_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(
            ["comment_id"],
            ["comments.id"],
            name=op.f("fk_notifications_comment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["design_id"],
            ["designs.id"],
            name=op.f("fk_notifications_design_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_comment_id"), "notifications", ["comment_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_design_id"), "notifications", ["design_id"], unique=False
    )
    op.create_index(
        "ix_notifications_undelivered",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("delivered_at IS NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_sequence"),
        "notifications",
        ["user_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("design", "comment", name="targettype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "unkind",
                "rude",
                "personal_info",
                "scary",
                "copied",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open", "dismissed", "actioned", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("design_id", sa.Uuid(), nullable=True),
        sa.Column("snapshot_id", sa.Uuid(), nullable=True),
        sa.Column("comment_body", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_by_user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reports_author_id")),
        sa.ForeignKeyConstraint(
            ["decided_by_user_id"], ["users.id"], name=op.f("fk_reports_decided_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["design_id"], ["designs.id"], name=op.f("fk_reports_design_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(
            ["snapshot_id"],
            ["design_snapshots.id"],
            name=op.f("fk_reports_snapshot_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id",
            "target_type",
            "target_id",
            name=op.f("uq_reports_reporter_id_target_type_target_id"),
        ),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(op.f("ix_reports_design_id"), "reports", ["design_id"], unique=False)
    op.create_index(
        "ix_reports_open",
        "reports",
        ["target_type", "target_id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_reports_snapshot_id"), "reports", ["snapshot_id"], unique=False)
    op.add_column(
        "design_snapshots", sa.Column("description", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "design_snapshots",
        sa.Column("tags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )
    op.alter_column("design_snapshots", "design_id", existing_type=sa.UUID(), nullable=True)
    op.drop_constraint(
        op.f("fk_design_snapshots_design_id"), "design_snapshots", type_="foreignkey"
    )
    op.create_foreign_key(
        op.f("fk_design_snapshots_design_id"),
        "design_snapshots",
        "designs",
        ["design_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.add_column("designs", sa.Column("shared_snapshot_id", sa.Uuid(), nullable=True))
    op.add_column(
        "designs",
        sa.Column(
            "visibility",
            sa.Enum("public", "class", name="visibility", native_enum=False, length=32),
            nullable=True,
        ),
    )
    op.add_column("designs", sa.Column("class_id", sa.Uuid(), nullable=True))
    op.add_column(
        "designs",
        sa.Column("allow_remix", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column("designs", sa.Column("shared_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("designs", sa.Column("share_sequence", sa.BigInteger(), nullable=True))
    op.add_column("designs", sa.Column("featured_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("designs", sa.Column("hidden_by_user_id", sa.Uuid(), nullable=True))
    op.add_column(
        "designs", sa.Column("like_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "designs",
        sa.Column(
            "shared_module",
            sa.Enum("blocker", "shaper", "character", name="module", native_enum=False, length=32),
            nullable=True,
        ),
    )
    op.add_column("designs", sa.Column("search_text", sa.Text(), nullable=True))
    op.add_column("designs", sa.Column("search_tags", postgresql.ARRAY(sa.Text()), nullable=True))
    op.add_column("designs", sa.Column("remix_of_id", sa.Uuid(), nullable=True))
    op.add_column("designs", sa.Column("remix_of_author_id", sa.Uuid(), nullable=True))
    op.add_column("designs", sa.Column("remix_scene_hash", sa.Text(), nullable=True))
    op.add_column("designs", sa.Column("remix_class_id", sa.Uuid(), nullable=True))
    op.create_index(
        "ix_designs_gallery_challenge",
        "designs",
        ["challenge_id", "shared_at", "share_sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'shared' AND challenge_id IS NOT NULL"),
    )
    op.create_index(
        "ix_designs_gallery_class",
        "designs",
        ["class_id", "shared_at", "share_sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'shared' AND class_id IS NOT NULL"),
    )
    op.create_index(
        "ix_designs_gallery_featured",
        "designs",
        ["featured_at", "share_sequence"],
        unique=False,
        postgresql_where=sa.text("featured_at IS NOT NULL"),
    )
    op.create_index(
        "ix_designs_gallery_module",
        "designs",
        ["shared_module", "shared_at", "share_sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'shared'"),
    )
    op.create_index(
        "ix_designs_gallery_new",
        "designs",
        ["shared_at", "share_sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'shared'"),
    )
    op.create_index(
        "ix_designs_gallery_owner",
        "designs",
        ["owner_id", "shared_at", "share_sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'shared'"),
    )
    op.create_index(
        op.f("ix_designs_remix_of_id"),
        "designs",
        ["remix_of_id"],
        unique=False,
        postgresql_where=sa.text("remix_of_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_designs_search_tags"),
        "designs",
        ["search_tags"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'shared'"),
    )
    op.create_index(
        "ix_designs_search_text",
        "designs",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("status = 'shared'"),
    )
    op.create_index(
        op.f("ix_designs_shared_snapshot_id"), "designs", ["shared_snapshot_id"], unique=False
    )
    op.create_foreign_key(
        op.f("fk_designs_remix_of_id"),
        "designs",
        "designs",
        ["remix_of_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_foreign_key(
        op.f("fk_designs_remix_of_author_id"), "designs", "users", ["remix_of_author_id"], ["id"]
    )
    op.create_foreign_key(
        op.f("fk_designs_hidden_by_user_id"), "designs", "users", ["hidden_by_user_id"], ["id"]
    )
    op.create_foreign_key(
        op.f("fk_designs_shared_snapshot_id"),
        "designs",
        "design_snapshots",
        ["shared_snapshot_id"],
        ["id"],
        ondelete="SET NULL",
        use_alter=True,
    )
    op.alter_column("users", "email", existing_type=sa.TEXT(), nullable=True)
    op.alter_column("users", "password_hash", existing_type=sa.TEXT(), nullable=True)


def downgrade() -> None:
    op.execute("DROP SEQUENCE design_share_sequence")
    op.alter_column("users", "password_hash", existing_type=sa.TEXT(), nullable=False)
    op.alter_column("users", "email", existing_type=sa.TEXT(), nullable=False)
    op.drop_constraint(op.f("fk_designs_shared_snapshot_id"), "designs", type_="foreignkey")
    op.drop_constraint(op.f("fk_designs_hidden_by_user_id"), "designs", type_="foreignkey")
    op.drop_constraint(op.f("fk_designs_remix_of_author_id"), "designs", type_="foreignkey")
    op.drop_constraint(op.f("fk_designs_remix_of_id"), "designs", type_="foreignkey")
    op.drop_index(op.f("ix_designs_shared_snapshot_id"), table_name="designs")
    op.drop_index(
        "ix_designs_search_text",
        table_name="designs",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("status = 'shared'"),
    )
    op.drop_index(
        op.f("ix_designs_search_tags"),
        table_name="designs",
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'shared'"),
    )
    op.drop_index(
        op.f("ix_designs_remix_of_id"),
        table_name="designs",
        postgresql_where=sa.text("remix_of_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_designs_gallery_owner",
        table_name="designs",
        postgresql_where=sa.text("status = 'shared'"),
    )
    op.drop_index(
        "ix_designs_gallery_new",
        table_name="designs",
        postgresql_where=sa.text("status = 'shared'"),
    )
    op.drop_index(
        "ix_designs_gallery_module",
        table_name="designs",
        postgresql_where=sa.text("status = 'shared'"),
    )
    op.drop_index(
        "ix_designs_gallery_featured",
        table_name="designs",
        postgresql_where=sa.text("featured_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_designs_gallery_class",
        table_name="designs",
        postgresql_where=sa.text("status = 'shared' AND class_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_designs_gallery_challenge",
        table_name="designs",
        postgresql_where=sa.text("status = 'shared' AND challenge_id IS NOT NULL"),
    )
    op.drop_column("designs", "remix_class_id")
    op.drop_column("designs", "remix_scene_hash")
    op.drop_column("designs", "remix_of_author_id")
    op.drop_column("designs", "remix_of_id")
    op.drop_column("designs", "search_tags")
    op.drop_column("designs", "search_text")
    op.drop_column("designs", "shared_module")
    op.drop_column("designs", "like_count")
    op.drop_column("designs", "hidden_by_user_id")
    op.drop_column("designs", "featured_at")
    op.drop_column("designs", "share_sequence")
    op.drop_column("designs", "shared_at")
    op.drop_column("designs", "allow_remix")
    op.drop_column("designs", "class_id")
    op.drop_column("designs", "visibility")
    op.drop_column("designs", "shared_snapshot_id")
    op.drop_constraint(
        op.f("fk_design_snapshots_design_id"), "design_snapshots", type_="foreignkey"
    )
    op.create_foreign_key(
        op.f("fk_design_snapshots_design_id"), "design_snapshots", "designs", ["design_id"], ["id"]
    )
    op.alter_column("design_snapshots", "design_id", existing_type=sa.UUID(), nullable=False)
    op.drop_column("design_snapshots", "tags")
    op.drop_column("design_snapshots", "description")
    op.drop_index(op.f("ix_reports_snapshot_id"), table_name="reports")
    op.drop_index(
        "ix_reports_open", table_name="reports", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index(op.f("ix_reports_design_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_author_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_notifications_user_id_sequence"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(
        "ix_notifications_undelivered",
        table_name="notifications",
        postgresql_where=sa.text("delivered_at IS NULL"),
    )
    op.drop_index(op.f("ix_notifications_design_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_comment_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_likes_user_id"), table_name="likes")
    op.drop_index(op.f("ix_likes_created_at_design_id"), table_name="likes")
    op.drop_table("likes")
    op.drop_index(op.f("ix_comments_design_id_sequence"), table_name="comments")
    op.drop_index(op.f("ix_comments_author_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_audit_entries_target_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_actor_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_popular_rankings_computed_at"), table_name="popular_rankings")
    op.drop_table("popular_rankings")
