"""Add competitions"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "competitions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("month", sa.Date(), nullable=False, unique=True),
        sa.Column("theme", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("art_id", sa.Text(), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("announced_at", sa.DateTime(timezone=True)),
        sa.Column("notified_status", sa.String(32)),
    )
    op.create_table(
        "competition_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("competition_id", sa.Uuid(), sa.ForeignKey("competitions.id"), nullable=False),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("design_id", sa.Uuid(), sa.ForeignKey("designs.id", ondelete="SET NULL")),
        sa.Column(
            "snapshot_id", sa.Uuid(), sa.ForeignKey("design_snapshots.id", ondelete="SET NULL")
        ),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("hidden_by_user_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("placement", sa.Integer()),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "competition_id"),
        sa.UniqueConstraint("competition_id", "placement"),
    )
    for column_names in (["competition_id", "sequence"], ["design_id"], ["snapshot_id"]):
        op.create_index(
            f"ix_competition_entries_{'_'.join(column_names)}", "competition_entries", column_names
        )
    op.add_column(
        "notifications",
        sa.Column(
            "competition_id",
            sa.Uuid(),
            sa.ForeignKey(
                "competitions.id", name="fk_notifications_competition_id", ondelete="CASCADE"
            ),
        ),
    )
    op.create_index("ix_notifications_competition_id", "notifications", ["competition_id"])


def downgrade() -> None:
    op.drop_column("notifications", "competition_id")
    op.drop_table("competition_entries")
    op.drop_table("competitions")
