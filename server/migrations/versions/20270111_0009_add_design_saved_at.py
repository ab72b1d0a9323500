"""Add the server's time of a design's latest revision"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("designs", sa.Column("saved_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE designs SET saved_at = updated_at")
    op.alter_column("designs", "saved_at", nullable=False)


def downgrade() -> None:
    op.drop_column("designs", "saved_at")
