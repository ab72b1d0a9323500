"""Add challenges and badges"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "challenge_images",
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("content_hash", name=op.f("pk_challenge_images")),
    )
    op.create_table(
        "badge_awards",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("badge_id", sa.Text(), nullable=False),
        sa.Column("awarded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_badge_awards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "badge_id", name=op.f("pk_badge_awards")),
    )
    op.create_table(
        "challenge_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "module",
            sa.Enum("blocker", "shaper", "character", name="module", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "difficulty",
            sa.Enum("easy", "medium", "hard", name="difficulty", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("curriculum_tag", sa.Text(), nullable=False),
        sa.Column("brief", sa.Text(), nullable=False),
        sa.Column("person", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("problem", sa.Text(), nullable=False),
        sa.Column("ideas", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("hint", sa.Text(), nullable=False),
        sa.Column("test_prompt", sa.Text(), nullable=False),
        sa.Column("criteria", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("export_scale", sa.Double(), nullable=False),
        sa.Column("curriculum", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("learning_objective", sa.Text(), nullable=False),
        sa.Column("discussion_questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("illustration_hash", sa.Text(), nullable=False),
        sa.Column("portrait_hash", sa.Text(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["illustration_hash"],
            ["challenge_images.content_hash"],
            name=op.f("fk_challenge_templates_illustration_hash"),
        ),
        sa.ForeignKeyConstraint(
            ["portrait_hash"],
            ["challenge_images.content_hash"],
            name=op.f("fk_challenge_templates_portrait_hash"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenge_templates")),
        sa.UniqueConstraint("slug", name=op.f("uq_challenge_templates_slug")),
    )
    op.create_table(
        "user_metrics",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum(
                "design_count",
                "max_voxel_count",
                "max_color_count",
                "max_height",
                "submission_count",
                "star_count",
                "hard_submission_count",
                "reflection_count",
                "curriculum_tag_count",
                "level",
                name="metric",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_metrics_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "metric", name=op.f("pk_user_metrics")),
    )
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["template_id"], ["challenge_templates.id"], name=op.f("fk_challenges_template_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
        sa.UniqueConstraint("date", name=op.f("uq_challenges_date")),
    )
    op.create_table(
        "design_snapshots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("design_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column(
            "module",
            sa.Enum("blocker", "shaper", "character", name="module", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("scene_file_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("bounds_mm", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["design_id"], ["designs.id"], name=op.f("fk_design_snapshots_design_id")
        ),
        sa.ForeignKeyConstraint(
            ["scene_file_key"], ["media.key"], name=op.f("fk_design_snapshots_scene_file_key")
        ),
        sa.ForeignKeyConstraint(
            ["thumbnail_key"], ["media.key"], name=op.f("fk_design_snapshots_thumbnail_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_design_snapshots")),
    )
    op.create_index(
        op.f("ix_design_snapshots_design_id"), "design_snapshots", ["design_id"], unique=False
    )
    op.create_index(
        op.f("ix_design_snapshots_scene_file_key"),
        "design_snapshots",
        ["scene_file_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_design_snapshots_thumbnail_key"),
        "design_snapshots",
        ["thumbnail_key"],
        unique=False,
    )
    op.create_table(
        "challenge_submissions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.Column("design_id", sa.Uuid(), nullable=True),
        sa.Column("snapshot_id", sa.Uuid(), nullable=True),
        sa.Column("results", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("has_star", sa.Boolean(), nullable=False),
        sa.Column("idea_id", sa.Text(), nullable=True),
        sa.Column("reflection_preset_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("reflection_text", sa.Text(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("criteria", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "difficulty",
            sa.Enum("easy", "medium", "hard", name="difficulty", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("curriculum_tag", sa.Text(), nullable=False),
        sa.Column("xp_reward", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_challenge_submissions_challenge_id")
        ),
        sa.ForeignKeyConstraint(
            ["design_id"],
            ["designs.id"],
            name=op.f("fk_challenge_submissions_design_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["snapshot_id"],
            ["design_snapshots.id"],
            name=op.f("fk_challenge_submissions_snapshot_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_challenge_submissions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenge_submissions")),
        sa.UniqueConstraint("design_id", name=op.f("uq_challenge_submissions_design_id")),
        sa.UniqueConstraint(
            "user_id", "challenge_id", name=op.f("uq_challenge_submissions_user_id_challenge_id")
        ),
        sa.UniqueConstraint(
            "user_id", "mutation_id", name=op.f("uq_challenge_submissions_user_id_mutation_id")
        ),
    )
    op.create_index(
        op.f("ix_challenge_submissions_snapshot_id"),
        "challenge_submissions",
        ["snapshot_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_challenge_submissions_user_id_id"),
        "challenge_submissions",
        ["user_id", "id"],
        unique=False,
    )
    op.add_column("designs", sa.Column("challenge_id", sa.Uuid(), nullable=True))
    op.add_column(
        "designs",
        sa.Column("is_duplicate", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.create_index(
        op.f("ix_designs_owner_id_challenge_id"),
        "designs",
        ["owner_id", "challenge_id"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_designs_challenge_id"), "designs", "challenges", ["challenge_id"], ["id"]
    )
    op.add_column(
        "media", sa.Column("scene_voxel_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "media", sa.Column("scene_color_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "media", sa.Column("scene_height", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "users", sa.Column("celebrated_level", sa.Integer(), server_default="1", nullable=False)
    )
    op.add_column("users", sa.Column("xp_cap_date", sa.Date(), nullable=True))
    op.add_column("users", sa.Column("xp_cap_ends_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "xp_entries", sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False)
    )
    op.create_index(op.f("ix_xp_entries_user_id_id"), "xp_entries", ["user_id", "id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_xp_entries_user_id_id"), table_name="xp_entries")
    op.drop_column("xp_entries", "id")
    op.drop_column("users", "xp_cap_ends_at")
    op.drop_column("users", "xp_cap_date")
    op.drop_column("users", "celebrated_level")
    op.drop_column("media", "scene_height")
    op.drop_column("media", "scene_color_count")
    op.drop_column("media", "scene_voxel_count")
    op.drop_constraint(op.f("fk_designs_challenge_id"), "designs", type_="foreignkey")
    op.drop_index(op.f("ix_designs_owner_id_challenge_id"), table_name="designs")
    op.drop_column("designs", "is_duplicate")
    op.drop_column("designs", "challenge_id")
    op.drop_index(op.f("ix_challenge_submissions_user_id_id"), table_name="challenge_submissions")
    op.drop_index(op.f("ix_challenge_submissions_snapshot_id"), table_name="challenge_submissions")
    op.drop_table("challenge_submissions")
    op.drop_index(op.f("ix_design_snapshots_thumbnail_key"), table_name="design_snapshots")
    op.drop_index(op.f("ix_design_snapshots_scene_file_key"), table_name="design_snapshots")
    op.drop_index(op.f("ix_design_snapshots_design_id"), table_name="design_snapshots")
    op.drop_table("design_snapshots")
    op.drop_table("challenges")
    op.drop_table("user_metrics")
    op.drop_table("challenge_templates")
    op.drop_table("badge_awards")
    op.drop_table("challenge_images")
