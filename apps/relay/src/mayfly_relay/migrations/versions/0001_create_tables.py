"""Create the relay's tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

DEVICE_ID = sa.Text(collation="C")


def upgrade() -> None:
    op.create_table(
        "codes",
        sa.Column("code", sa.Text, primary_key=True),
        sa.Column("initiator_id", DEVICE_ID, nullable=False, index=True),
        sa.Column("initiator_public_key", sa.LargeBinary, nullable=False),
        sa.Column("initiator_signing_key", sa.LargeBinary, nullable=False),
        sa.Column("initiator_nickname", sa.Text),
        sa.Column("prekey_bundle", sa.LargeBinary, nullable=False),
        sa.Column("joiner_id", DEVICE_ID, index=True),
        sa.Column("joiner_public_key", sa.LargeBinary),
        sa.Column("joiner_signing_key", sa.LargeBinary),
        sa.Column("joiner_nickname", sa.Text),
        sa.Column("is_collected", sa.Boolean, nullable=False),
        sa.Column("expires_at", sa.BigInteger, nullable=False),
        sa.Column("purge_at", sa.BigInteger, nullable=False, index=True),
    )
    op.create_table(
        "pairings",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("sender_id", DEVICE_ID, nullable=False),
        sa.Column("recipient_id", DEVICE_ID, nullable=False, index=True),
        sa.Column("queued_count", sa.BigInteger, nullable=False),
        sa.Column("queued_bytes", sa.BigInteger, nullable=False),
        sa.UniqueConstraint("sender_id", "recipient_id"),
    )
    op.create_table(
        "envelopes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("recipient_id", DEVICE_ID, primary_key=True),
        sa.Column("sender_id", DEVICE_ID, nullable=False, index=True),
        sa.Column("sequence", sa.BigInteger, sa.Identity(), nullable=False),
        sa.Column("pairing_id", sa.BigInteger, nullable=False),
        sa.Column("nonce", sa.LargeBinary, nullable=False),
        sa.Column("ciphertext", sa.LargeBinary, nullable=False),
        sa.Column("sent_at", sa.BigInteger, nullable=False),
        sa.Column("expires_at", sa.BigInteger, nullable=False, index=True),
        sa.Index("ix_envelopes_recipient_id_sequence", "recipient_id", "sequence"),
    )
    # Ciphertext does not compress, so PostgreSQL should not try.
    op.execute("ALTER TABLE envelopes ALTER COLUMN ciphertext SET STORAGE EXTERNAL")
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("owner_id", DEVICE_ID, nullable=False, index=True),
        sa.Column("recipient_id", DEVICE_ID, nullable=False, index=True),
        sa.Column("expires_at", sa.BigInteger, nullable=False, index=True),
    )
    op.create_table(
        "fragments",
        sa.Column(
            "media_id", sa.Uuid, sa.ForeignKey("media.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("fragment_index", sa.BigInteger, primary_key=True),
        sa.Column("file_name", sa.Text, nullable=False, unique=True),
        sa.Column("size_bytes", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "push_tokens",
        sa.Column("device_id", DEVICE_ID, primary_key=True),
        sa.Column("token", sa.Text, nullable=False),
    )


def downgrade() -> None:
    for table_name in ("push_tokens", "fragments", "media", "envelopes", "pairings", "codes"):
        op.drop_table(table_name)
