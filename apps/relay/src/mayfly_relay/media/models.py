from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from mayfly_relay.database import Base, DeviceIdText


class MediaRow(Base):
    __tablename__ = "media"

    id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
    owner_id: Mapped[str] = mapped_column(DeviceIdText, index=True)
    recipient_id: Mapped[str] = mapped_column(DeviceIdText, index=True)
    expires_at: Mapped[int] = mapped_column(index=True)


class FragmentRow(Base):
    __tablename__ = "fragments"

    media_id: Mapped[str] = mapped_column(
        ForeignKey(MediaRow.id, ondelete="CASCADE"), primary_key=True
    )
    fragment_index: Mapped[int] = mapped_column(primary_key=True)
    file_name: Mapped[str] = mapped_column(unique=True)
    size_bytes: Mapped[int]
