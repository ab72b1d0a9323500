"""Record which row released media"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("media", sa.Column("released_by_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_media_released_by_id"), "media", ["released_by_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_media_released_by_id"), table_name="media")
    op.drop_column("media", "released_by_id")
