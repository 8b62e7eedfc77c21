"""Keep no column statistics, and give push tokens an expiry time."""

import time

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TABLE_NAMES = ("codes", "pairings", "envelopes", "media", "fragments", "push_tokens")
TOKEN_RETENTION_MS = 7 * 24 * 60 * 60 * 1000


def upgrade() -> None:
    expires_at = time.time_ns() // 1_000_000 + TOKEN_RETENTION_MS
    op.add_column(
        "push_tokens",
        sa.Column("expires_at", sa.BigInteger, nullable=False, server_default=str(expires_at)),
    )
    op.alter_column("push_tokens", "expires_at", server_default=None)

    # ANALYZE copies sampled values to `pg_statistic`, where they outlive their rows.
    inspector = sa.inspect(op.get_bind())
    for table_name in TABLE_NAMES:
        for column in inspector.get_columns(table_name):
            # Only a superuser can delete from `pg_statistic`. Setting a column to its current
            # type deletes its statistics, and does not rewrite the table.
            op.alter_column(table_name, column["name"], type_=column["type"])
            op.execute(f"ALTER TABLE {table_name} ALTER COLUMN {column['name']} SET STATISTICS 0")
    # Setting the type has reset the storage mode.
    op.execute("ALTER TABLE envelopes ALTER COLUMN ciphertext SET STORAGE EXTERNAL")


def downgrade() -> None:
    op.drop_column("push_tokens", "expires_at")
