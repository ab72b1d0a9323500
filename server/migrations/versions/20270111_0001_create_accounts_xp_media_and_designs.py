"""Create accounts, XP, media and designs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("maker", "teacher", "moderator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("minor_until", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("default_hero_index", sa.Integer(), nullable=False),
        sa.Column("friend_code", sa.Text(), nullable=False),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("design_change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("failed_login_count", sa.Integer(), nullable=False),
        sa.Column("login_delayed_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("friend_code", name=op.f("uq_users_friend_code")),
    )
    op.create_table(
        "design_mutations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("save", "delete", name="mutationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("design_id", sa.Uuid(), nullable=False),
        sa.Column("response_body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_design_mutations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "mutation_id", name=op.f("pk_design_mutations")),
    )
    op.create_index(
        op.f("ix_design_mutations_created_at"), "design_mutations", ["created_at"], unique=False
    )
    op.create_table(
        "design_tombstones",
        sa.Column("design_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_design_tombstones_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("design_id", name=op.f("pk_design_tombstones")),
        sa.UniqueConstraint(
            "owner_id",
            "change_sequence",
            name=op.f("uq_design_tombstones_owner_id_change_sequence"),
        ),
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(
        op.f("ix_login_sessions_expires_at"), "login_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("scene", "thumbnail", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("filename", sa.Text(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column(
            "scene_module",
            sa.Enum("blocker", "shaper", "character", name="module", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("is_scene_empty", sa.Boolean(), nullable=True),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_index(op.f("ix_media_released_at"), "media", ["released_at"], unique=False)
    op.create_table(
        "xp_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("first_save", name="xpreason", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("earned_on", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_xp_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "reason", "source_id", name=op.f("pk_xp_entries")),
    )
    op.create_index(
        op.f("ix_xp_entries_user_id_earned_on"),
        "xp_entries",
        ["user_id", "earned_on"],
        unique=False,
    )
    op.create_table(
        "designs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "module",
            sa.Enum("blocker", "shaper", "character", name="module", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "shared",
                "hidden",
                "removed",
                name="designstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("scene_file_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("bounds_mm", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_conflict_copy", sa.Boolean(), nullable=False),
        sa.Column("is_first_save_xp_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_designs_owner_id")),
        sa.ForeignKeyConstraint(
            ["scene_file_key"], ["media.key"], name=op.f("fk_designs_scene_file_key")
        ),
        sa.ForeignKeyConstraint(
            ["thumbnail_key"], ["media.key"], name=op.f("fk_designs_thumbnail_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_designs")),
        sa.UniqueConstraint(
            "owner_id", "change_sequence", name=op.f("uq_designs_owner_id_change_sequence")
        ),
    )
    op.create_index(op.f("ix_designs_scene_file_key"), "designs", ["scene_file_key"], unique=False)
    op.create_index(op.f("ix_designs_thumbnail_key"), "designs", ["thumbnail_key"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_designs_thumbnail_key"), table_name="designs")
    op.drop_index(op.f("ix_designs_scene_file_key"), table_name="designs")
    op.drop_table("designs")
    op.drop_index(op.f("ix_xp_entries_user_id_earned_on"), table_name="xp_entries")
    op.drop_table("xp_entries")
    op.drop_index(op.f("ix_media_released_at"), table_name="media")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_login_sessions_user_id"), table_name="login_sessions")
    op.drop_index(op.f("ix_login_sessions_expires_at"), table_name="login_sessions")
    op.drop_table("login_sessions")
    op.drop_table("design_tombstones")
    op.drop_index(op.f("ix_design_mutations_created_at"), table_name="design_mutations")
    op.drop_table("design_mutations")
    op.drop_table("users")
