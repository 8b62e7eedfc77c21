from typing import Annotated

from pydantic import Field

from mayfly_relay.errors import ErrorCode
from mayfly_relay.schemas import DeviceId, Key, Schema, Signature, Timestamp

Nonce = Annotated[str, Field(pattern=r"^[ -~]{1,128}$", description="Opaque text.")]


class NonceRequest(Schema):
    device_id: DeviceId


class NonceResponse(Schema):
    nonce: Nonce
    expires_at: Timestamp
    server_time: Timestamp


class SocketAuth(Schema):
    """The `auth` object of a Socket.IO handshake. HTTP carries the same fields as headers."""

    device_id: DeviceId
    signing_key: Key
    nonce: Nonce
    signature: Signature
    acknowledges_envelopes: bool = Field(
        default_factory=lambda: False,
        description="Sockets only. Asks for `envelope:new` with an acknowledgment.",
    )


class PurgeAuth(Schema):
    """Credentials that never expire and authorize only `DELETE /device`."""

    device_id: DeviceId
    signing_key: Key
    signature: Signature


class ConnectErrorData(Schema):
    """The `data` of the `connect_error` event that a refused handshake produces."""

    code: ErrorCode
