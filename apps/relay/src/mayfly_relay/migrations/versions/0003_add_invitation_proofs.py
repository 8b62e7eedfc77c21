"""Store the proof that comes with the claim of an invitation."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("codes", sa.Column("joiner_proof", sa.LargeBinary))
    op.execute("ALTER TABLE codes ALTER COLUMN joiner_proof SET STATISTICS 0")


def downgrade() -> None:
    op.drop_column("codes", "joiner_proof")
