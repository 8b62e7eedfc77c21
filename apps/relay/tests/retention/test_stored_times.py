"""The identities of one phone send requests almost simultaneously. Rows must not reveal that."""

from mayfly_relay.clock import DAY_MS, MINUTE_MS
from mayfly_relay.retention import RETENTION_MS


async def fetch_column(database, table, column):
    return [row[0] for row in await database.connection.fetch(f"SELECT {column} FROM {table}")]


async def test_an_expiry_does_not_hold_the_exact_time(
    sender, recipient, third_device, clock, database
):
    expected_expiry = clock.time_ms + RETENTION_MS
    clock.advance(3 * MINUTE_MS + 17)

    await sender.send_to(recipient)
    await sender.create_media(recipient)
    await third_device.register_push_token("token")

    for table in ("envelopes", "media", "push_tokens"):
        assert await fetch_column(database, table, "expires_at") == [expected_expiry]


async def test_a_paired_devices_token_holds_no_time(sender, recipient, clock, database):
    await sender.register_push_token("first")
    clock.advance(DAY_MS)
    await recipient.register_push_token("second")

    assert len(set(await fetch_column(database, "push_tokens", "expires_at"))) == 1


async def test_an_unchanged_token_leaves_its_row_unchanged(sender, database):
    version_columns = "(ctid::text, xmin::text, xmax::text)"
    await sender.register_push_token("token")
    versions = await fetch_column(database, "push_tokens", version_columns)

    await sender.register_push_token("token")

    assert await fetch_column(database, "push_tokens", version_columns) == versions
