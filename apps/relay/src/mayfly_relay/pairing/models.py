from sqlalchemy import Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mayfly_relay.database import Base, Base64Binary, DeviceIdText


class CodeRow(Base):
    """A code is claimed once it has a joiner.

    An invitation is a row whose `code` is its lookup ID. It has no nicknames, and its claim has a
    `joiner_proof`.
    """

    __tablename__ = "codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    initiator_id: Mapped[str] = mapped_column(DeviceIdText, index=True)
    initiator_public_key: Mapped[str] = mapped_column(Base64Binary)
    initiator_signing_key: Mapped[str] = mapped_column(Base64Binary)
    initiator_nickname: Mapped[str | None]
    prekey_bundle: Mapped[str] = mapped_column(Base64Binary)
    joiner_id: Mapped[str | None] = mapped_column(DeviceIdText, index=True)
    joiner_public_key: Mapped[str | None] = mapped_column(Base64Binary)
    joiner_signing_key: Mapped[str | None] = mapped_column(Base64Binary)
    joiner_nickname: Mapped[str | None]
    joiner_proof: Mapped[str | None] = mapped_column(Base64Binary)
    is_collected: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[int]
    # Equals `expires_at`, except while a claim waits to be collected.
    purge_at: Mapped[int] = mapped_column(index=True)


class PairingRow(Base):
    """One direction of a pairing, with the size of its envelope queue.

    A statement that stores or deletes envelopes locks this row first. That makes the quota check
    atomic and orders the statement against other processes, unpairing and wiping.
    """

    __tablename__ = "pairings"
    __table_args__ = (UniqueConstraint("sender_id", "recipient_id"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    sender_id: Mapped[str] = mapped_column(DeviceIdText)
    recipient_id: Mapped[str] = mapped_column(DeviceIdText, index=True)
    queued_count: Mapped[int] = mapped_column(default=0)
    queued_bytes: Mapped[int] = mapped_column(default=0)
