from sqlalchemy import Identity, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from mayfly_relay.database import Base, Base64Binary, DeviceIdText


class EnvelopeRow(Base):
    __tablename__ = "envelopes"
    __table_args__ = (Index(None, "recipient_id", "sequence"),)

    id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
    recipient_id: Mapped[str] = mapped_column(DeviceIdText, primary_key=True)
    sender_id: Mapped[str] = mapped_column(DeviceIdText, index=True)
    sequence: Mapped[int] = mapped_column(Identity())
    # The pairing whose quota this envelope counts against. It is not a foreign key, because the
    # envelopes of a device that unpairs outlive the pairing.
    pairing_id: Mapped[int]
    nonce: Mapped[str] = mapped_column(Base64Binary)
    ciphertext: Mapped[str] = mapped_column(Base64Binary)
    sent_at: Mapped[int]
    expires_at: Mapped[int] = mapped_column(index=True)
