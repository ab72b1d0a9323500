"""Add mazes and runs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.execute(sa.schema.CreateSequence(sa.Sequence("maze_list_sequence")))
    op.create_table(
        "mazes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("layout", postgresql.JSONB(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("is_conflict_copy", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("layout_key", sa.Uuid(), nullable=True),
        sa.Column("visibility", sa.String(32), nullable=True),
        sa.Column("class_id", sa.Uuid(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("publish_sequence", sa.BigInteger(), nullable=True),
        sa.Column("featured_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("feature_sequence", sa.BigInteger(), nullable=True),
        sa.Column("hidden_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("play_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("recent_play_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("completion_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "completion_rate",
            sa.Double(),
            sa.Computed(
                "completion_count::double precision / NULLIF(play_count, 0)", persisted=True
            ),
            nullable=True,
        ),
        sa.Column("rating_sum", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("best_ms", sa.Integer(), nullable=True),
        sa.Column("creator_best_ms", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["hidden_by_user_id"], ["users.id"], name=op.f("fk_mazes_hidden_by_user_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_mazes_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mazes")),
        sa.UniqueConstraint(
            "owner_id", "change_sequence", name=op.f("uq_mazes_owner_id_change_sequence")
        ),
    )
    op.create_index(
        "ix_mazes_list_class",
        "mazes",
        ["class_id", "publish_sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'published' AND class_id IS NOT NULL"),
    )
    op.create_index(
        "ix_mazes_list_featured",
        "mazes",
        ["feature_sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'published' AND featured_at IS NOT NULL"),
    )
    op.create_index(
        "ix_mazes_list_hardest",
        "mazes",
        ["completion_rate", "publish_sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'published' AND play_count >= 20"),
    )
    op.create_index(
        "ix_mazes_list_new",
        "mazes",
        ["publish_sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'published' AND visibility = 'public'"),
    )
    op.create_index(
        "ix_mazes_list_popular",
        "mazes",
        ["recent_play_count", "publish_sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'published' AND recent_play_count > 0"),
    )
    op.create_table(
        "maze_tombstones",
        sa.Column("maze_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_maze_tombstones_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("maze_id", name=op.f("pk_maze_tombstones")),
        sa.UniqueConstraint(
            "owner_id", "change_sequence", name=op.f("uq_maze_tombstones_owner_id_change_sequence")
        ),
    )
    op.create_table(
        "maze_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("maze_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("played_on", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_ms", sa.Integer(), nullable=True),
        sa.Column("coins_collected", sa.Integer(), nullable=True),
        sa.Column(
            "moves",
            postgresql.JSONB(
                none_as_null=True,
            ),
            nullable=True,
        ),
        sa.Column(
            "response_body",
            postgresql.JSONB(
                none_as_null=True,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["maze_id"], ["mazes.id"], name=op.f("fk_maze_runs_maze_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_maze_runs_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maze_runs")),
    )
    op.create_index(op.f("ix_maze_runs_maze_id"), "maze_runs", ["maze_id"], unique=False)
    op.create_index(op.f("ix_maze_runs_user_id"), "maze_runs", ["user_id"], unique=False)
    op.create_table(
        "maze_plays",
        sa.Column("maze_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("played_on", sa.Date(), nullable=False),
        sa.Column("is_completed", sa.Boolean(), nullable=False),
        sa.Column("is_recent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["maze_id"], ["mazes.id"], name=op.f("fk_maze_plays_maze_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_maze_plays_user_id")),
        sa.PrimaryKeyConstraint("maze_id", "user_id", "played_on", name=op.f("pk_maze_plays")),
    )
    op.create_index(
        "ix_maze_plays_recent",
        "maze_plays",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_recent"),
    )
    op.create_table(
        "maze_best_runs",
        sa.Column("maze_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("time_ms", sa.Integer(), nullable=False),
        sa.Column("achieved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["maze_id"], ["mazes.id"], name=op.f("fk_maze_best_runs_maze_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["run_id"], ["maze_runs.id"], name=op.f("fk_maze_best_runs_run_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_maze_best_runs_user_id")),
        sa.PrimaryKeyConstraint("maze_id", "user_id", name=op.f("pk_maze_best_runs")),
    )
    op.create_index(
        op.f("ix_maze_best_runs_maze_id_time_ms_achieved_at"),
        "maze_best_runs",
        ["maze_id", "time_ms", "achieved_at"],
        unique=False,
    )
    op.create_index(op.f("ix_maze_best_runs_run_id"), "maze_best_runs", ["run_id"], unique=False)
    op.create_table(
        "maze_time_buckets",
        sa.Column("maze_id", sa.Uuid(), nullable=False),
        sa.Column("start_ms", sa.Integer(), nullable=False),
        sa.Column("runner_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["maze_id"], ["mazes.id"], name=op.f("fk_maze_time_buckets_maze_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("maze_id", "start_ms", name=op.f("pk_maze_time_buckets")),
    )
    op.create_table(
        "maze_ratings",
        sa.Column("maze_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["maze_id"], ["mazes.id"], name=op.f("fk_maze_ratings_maze_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_maze_ratings_user_id")),
        sa.PrimaryKeyConstraint("maze_id", "user_id", name=op.f("pk_maze_ratings")),
    )
    op.add_column(
        "reports",
        sa.Column(
            "maze_id",
            sa.Uuid(),
            sa.ForeignKey("mazes.id", name="fk_reports_maze_id", ondelete="SET NULL"),
        ),
    )
    op.create_index("ix_reports_maze_id", "reports", ["maze_id"])
    op.add_column(
        "notifications",
        sa.Column(
            "maze_id",
            sa.Uuid(),
            sa.ForeignKey("mazes.id", name="fk_notifications_maze_id", ondelete="CASCADE"),
        ),
    )
    op.create_index("ix_notifications_maze_id", "notifications", ["maze_id"])
    op.add_column("reports", sa.Column("maze_content", postgresql.JSONB()))


def downgrade() -> None:
    op.drop_column("reports", "maze_content")
    op.drop_column("reports", "maze_id")
    op.drop_column("notifications", "maze_id")
    op.drop_table("maze_ratings")
    op.drop_table("maze_time_buckets")
    op.drop_table("maze_best_runs")
    op.drop_table("maze_plays")
    op.drop_table("maze_runs")
    op.drop_table("maze_tombstones")
    op.drop_table("mazes")
    op.execute(sa.schema.DropSequence(sa.Sequence("maze_list_sequence")))
