from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from mayfly_relay.schemas import (
    DeviceId,
    LowercaseUuid,
    Schema,
    Timestamp,
    describe_base64,
    get_decoded_size,
    limit_decoded_size,
)

MAX_CIPHERTEXT_BYTES = 64 * 1024
MAX_ENVELOPES_PER_REQUEST = 1000


class Envelope(Schema):
    """The payload of `envelope:send` and `envelope:new`."""

    id: LowercaseUuid
    sender_id: DeviceId = Field(alias="from")
    recipient_id: DeviceId = Field(alias="to")
    nonce: Annotated[str, describe_base64(24, 24), limit_decoded_size(24, 24)]
    ciphertext: Annotated[
        str, describe_base64(1, MAX_CIPHERTEXT_BYTES), limit_decoded_size(1, MAX_CIPHERTEXT_BYTES)
    ]
    sent_at: Timestamp

    @property
    def ciphertext_size(self) -> int:
        return get_decoded_size(self.ciphertext)


class PullRequest(Schema):
    """The payload of `envelope:pull`."""

    limit: int = Field(ge=1, le=MAX_ENVELOPES_PER_REQUEST)


class DeleteRequest(Schema):
    """The payload of `envelope:delete`."""

    ids: list[LowercaseUuid] = Field(max_length=MAX_ENVELOPES_PER_REQUEST)


class AcceptedAck(Schema):
    """Acknowledges `envelope:send`, `envelope:delete` or `envelope:new`, after the commit."""

    accepted: Literal[True]


class PullAck(AcceptedAck):
    """Acknowledges `envelope:pull`. Large envelopes make the page shorter than `limit`."""

    envelopes: list[Envelope]
    has_more: bool


class RefusalCode(StrEnum):
    NOT_PAIRED = "not_paired"
    INVALID_ENVELOPE = "invalid_envelope"
    RATE_LIMITED = "rate_limited"
    QUEUE_FULL = "queue_full"
    INVALID_REQUEST = "invalid_request"
    UNAVAILABLE = "unavailable"


class RefusedAck(Schema):
    """Acknowledges any event that the relay refused."""

    accepted: Literal[False]
    code: RefusalCode
