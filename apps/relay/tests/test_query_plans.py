"""Requests must use indexes although no column has statistics for the planner."""

import pytest
from sqlalchemy import Engine, event

from dev.databases import create_temporary_database

OTHER_DEVICES_ROWS = """
    CREATE TEMPORARY VIEW devices AS
        SELECT repeat(md5(number::text), 2) AS id FROM generate_series(1, 20000) number;
    INSERT INTO pairings (sender_id, recipient_id, queued_count, queued_bytes)
        SELECT id, reverse(id), 0, 0 FROM devices;
    INSERT INTO envelopes
        (id, recipient_id, sender_id, pairing_id, nonce, ciphertext, sent_at, expires_at)
        SELECT gen_random_uuid(), reverse(id), id, 0, '', repeat('c', 528)::bytea, 0, 9e12
        FROM devices;
    INSERT INTO media (id, owner_id, recipient_id, expires_at)
        SELECT gen_random_uuid(), id, reverse(id), 9e12 FROM devices;
    INSERT INTO fragments (media_id, fragment_index, file_name, size_bytes)
        SELECT id, 0, id::text, 1 FROM media;
    INSERT INTO push_tokens (device_id, token, expires_at) SELECT id, id, 0 FROM devices;
    ANALYZE;
"""
LARGE_TABLE_NAMES = ("pairings", "envelopes", "media", "fragments", "push_tokens")


@pytest.fixture
def database_url():
    with create_temporary_database("mayfly_test") as url:
        yield url


@pytest.fixture
def statements():
    recorded_statements = {}

    def record_statement(_connection, _cursor, statement, parameters, _context, is_many):
        # The measurement of all envelopes has no condition. It runs at start-up, in the background.
        if "WHERE" in statement and not is_many:
            recorded_statements[statement] = parameters

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield recorded_statements
    event.remove(Engine, "before_cursor_execute", record_statement)


async def test_no_request_scans_a_large_table(relay, database, statements):
    sender, recipient = await relay.create_pair()
    await sender.register_push_token("token")
    media_id = await sender.create_media(recipient)
    await recipient.count_fragments(media_id)
    await recipient.download(media_id)
    await recipient.request("DELETE", f"/media/{media_id}")
    await sender.get_report()
    await sender.unpair(recipient)
    await sender.wipe()
    await database.connection.execute(OTHER_DEVICES_ROWS)

    scanning_statements = []
    for statement, parameters in list(statements.items()):
        rows = await database.connection.fetch(f"EXPLAIN {statement}", *parameters)
        plan = " ".join(row[0] for row in rows)
        if any(f"Seq Scan on {name} " in plan for name in LARGE_TABLE_NAMES):
            scanning_statements.append(statement)
    assert scanning_statements == []
