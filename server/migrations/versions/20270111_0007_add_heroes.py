"""Add heroes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("users", sa.Column("hero_design_id", sa.Uuid(), nullable=True))
    op.add_column("users", sa.Column("hero", postgresql.JSONB(), nullable=True))
    op.create_index(op.f("ix_users_hero_design_id"), "users", ["hero_design_id"])
    op.create_foreign_key(
        op.f("fk_users_hero_design_id_designs"),
        "users",
        "designs",
        ["hero_design_id"],
        ["id"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_column("users", "hero")
    op.drop_column("users", "hero_design_id")
