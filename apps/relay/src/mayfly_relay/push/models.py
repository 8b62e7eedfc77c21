from sqlalchemy.orm import Mapped, mapped_column

from mayfly_relay.database import Base, DeviceIdText


class PushTokenRow(Base):
    __tablename__ = "push_tokens"

    device_id: Mapped[str] = mapped_column(DeviceIdText, primary_key=True)
    token: Mapped[str]
    # Has no effect while the device has a pairing.
    expires_at: Mapped[int]
