"""Each batch reads about as many rows as it names, before and after the tables are analyzed."""

import pytest

from dev.identity import encode_base64
from mayfly_relay.database import Database
from mayfly_relay.envelopes import repository
from mayfly_relay.envelopes.repository import Direction, EnvelopeKey, PageQuery
from mayfly_relay.envelopes.schemas import Envelope
from tests.support.devices import create_uuid

ROW_COUNT = 20_000
BATCH_SIZE = 10
RECIPIENT_ID = "0" * 64
FILL_TABLES = f"""
    INSERT INTO pairings (sender_id, recipient_id, queued_count, queued_bytes)
    SELECT lpad(n::text, 64, '0'), '{RECIPIENT_ID}', 1, 1 FROM generate_series(1, {ROW_COUNT}) n;
    INSERT INTO envelopes
        (id, recipient_id, sender_id, pairing_id, nonce, ciphertext, sent_at, expires_at)
    SELECT gen_random_uuid(), recipient_id, sender_id, id, repeat('n', 24)::bytea, 'c', 0, id
    FROM pairings
"""
# An automatic ANALYZE during FILL_TABLES would record hundreds of pages without a row.
DISABLE_AUTOVACUUM = """
    ALTER TABLE envelopes SET (autovacuum_enabled = false);
    ALTER TABLE pairings SET (autovacuum_enabled = false)
"""
COUNT_READ_ROWS = """
    SELECT sum(seq_tup_read + idx_tup_fetch) FROM pg_stat_xact_user_tables
    WHERE relname IN ('envelopes', 'pairings')
"""


def build_envelope(sender_id, envelope_id):
    return Envelope(
        id=envelope_id,
        sender_id=sender_id,
        recipient_id=RECIPIENT_ID,
        nonce=encode_base64(bytes(24)),
        ciphertext="AAAA",
        sent_at=0,
    )


async def run_every_batch(connection, envelopes):
    """Return the number of rows that the batches read."""
    directions = [Direction(item.sender_id, item.recipient_id) for item in envelopes]
    keys = {EnvelopeKey(item.recipient_id, item.id) for item in envelopes}
    count_at_start = (await connection.exec_driver_sql(COUNT_READ_ROWS)).scalar_one()
    await repository.get_paired_directions(connection, directions)
    queues = await repository.try_lock_queues(connection, directions)
    pairing_ids = [queues[item].pairing_id if queues else 0 for item in directions]
    await repository.insert_envelopes(connection, envelopes, pairing_ids, expires_at=1)
    await repository.get_stored_keys(connection, keys)
    await repository.get_envelopes(connection, keys)
    await repository.get_oldest_pages(connection, [PageQuery(RECIPIENT_ID, BATCH_SIZE)], now=0)
    await repository.try_delete_envelopes(connection, keys)
    await repository.delete_envelopes(connection, keys)
    return (await connection.exec_driver_sql(COUNT_READ_ROWS)).scalar_one() - count_at_start


@pytest.mark.parametrize("is_analyzed", [False, True], ids=["stale statistics", "analyzed"])
async def test_batches_use_indexes_after_the_tables_grow(database, is_analyzed):
    envelopes = [build_envelope(f"{n:064}", create_uuid()) for n in range(1, BATCH_SIZE + 1)]
    await database.connection.execute(DISABLE_AUTOVACUUM)
    # Not VACUUM FULL: it keeps deleted rows while any database has an older transaction open.
    await database.connection.execute("TRUNCATE envelopes, pairings; ANALYZE envelopes, pairings")
    service = Database(database.url, pool_size=2)
    try:
        # PostgreSQL may fix a prepared statement's plan after five executions.
        for _ in range(7):
            await service.run_transaction(lambda connection: run_every_batch(connection, envelopes))
        await database.connection.execute(FILL_TABLES)
        if is_analyzed:
            await database.connection.execute("ANALYZE envelopes, pairings")
        row_count = await service.run_transaction(
            lambda connection: run_every_batch(connection, envelopes)
        )
    finally:
        await service.close()
    assert row_count < 20 * BATCH_SIZE
