from pydantic import Field

from mayfly_relay.schemas import LowercaseUuid, Schema, Timestamp

MAX_KEPT_ENVELOPES = 1000


class WipeRequest(Schema):
    keep_envelope_ids: list[LowercaseUuid] = Field(
        default_factory=list,
        max_length=MAX_KEPT_ENVELOPES,
        description="Envelopes from the caller that stay until they are delivered or expire. "
        "Other IDs are ignored.",
    )
    keep_sent_envelopes: bool = Field(
        default=False, description="Keeps every envelope from the caller in the same way."
    )


class StoredItems(Schema):
    """One kind of stored data. The times are null if it is empty or stays until it is deleted."""

    count: int
    size_bytes: int
    first_expires_at: Timestamp | None
    last_expires_at: Timestamp | None


class DeviceReport(Schema):
    """Everything that the relay holds for the caller."""

    connections: StoredItems
    codes: StoredItems
    incoming_envelopes: StoredItems
    outgoing_envelopes: StoredItems
    incoming_media: StoredItems
    outgoing_media: StoredItems
    push_token: StoredItems
