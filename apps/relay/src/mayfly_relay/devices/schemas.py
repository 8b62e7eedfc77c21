from mayfly_relay.schemas import Schema, Timestamp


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
