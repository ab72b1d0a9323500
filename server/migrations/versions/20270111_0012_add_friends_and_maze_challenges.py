"""Add friends and maze challenges"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "friendships",
        sa.Column(
            "user_a_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "user_b_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("user_a_id < user_b_id", name="ck_friendships_order"),
    )
    op.create_index("ix_friendships_user_b_id", "friendships", ["user_b_id"])
    op.create_table(
        "maze_challenges",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column(
            "maze_id", sa.Uuid(), sa.ForeignKey("mazes.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("from_user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column(
            "run_id", sa.Uuid(), sa.ForeignKey("maze_runs.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("target_ms", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("result_ms", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    for column_name in ("maze_id", "from_user_id", "to_user_id", "run_id"):
        op.create_index(f"ix_maze_challenges_{column_name}", "maze_challenges", [column_name])


def downgrade() -> None:
    op.drop_table("maze_challenges")
    op.drop_table("friendships")
