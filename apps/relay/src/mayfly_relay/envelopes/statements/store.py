from enum import StrEnum
from typing import Any

from sqlalchemy import CTE, BigInteger, Executable, Text, bindparam, case, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert

from mayfly_relay.envelopes.models import EnvelopeRow
from mayfly_relay.envelopes.statements.parts import (
    CIPHERTEXT_SIZE,
    WIRE_COLUMNS,
    envelopes,
    lock_pairings,
    select_by_key,
    unnest_batch,
    update_queue_sizes,
)
from mayfly_relay.notifications import Channel
from mayfly_relay.pairing.models import PairingRow

# A notification names each envelope in 102 bytes and must stay under 8,000.
MAX_BATCH_SIZE = 75


class StoreOutcome(StrEnum):
    STORED = "stored"
    DUPLICATE = "duplicate"
    NOT_PAIRED = "not_paired"
    QUEUE_FULL = "queue_full"


def classify_batch() -> CTE:
    """Lock the batch's pairings and give each envelope its `StoreOutcome`."""
    rows = unnest_batch(WIRE_COLUMNS)
    is_duplicate = select_by_key(rows, envelopes.c.id).scalar_subquery().is_not(None)
    pairing_id = (
        select(PairingRow.id)
        .where(
            PairingRow.sender_id == rows.c.sender_id, PairingRow.recipient_id == rows.c.recipient_id
        )
        .scalar_subquery()
    )
    batch = select(rows, is_duplicate.label("is_duplicate"), pairing_id.label("pairing_id")).cte(
        "batch"
    )
    # These rows are current, even if another transaction changed or deleted them during the wait.
    locked = lock_pairings(batch.c.pairing_id)

    def accumulate(aggregate: Any) -> Any:
        new_rows = aggregate.filter(~batch.c.is_duplicate)
        return new_rows.over(partition_by=locked.c.id, order_by=batch.c.position)

    queued_count = locked.c.queued_count + accumulate(func.count())
    queued_bytes = locked.c.queued_bytes + accumulate(
        func.sum(func.octet_length(batch.c.ciphertext))
    )
    is_full = or_(queued_count > bindparam("max_count"), queued_bytes > bindparam("max_bytes"))
    outcome = case(
        (locked.c.id.is_(None), StoreOutcome.NOT_PAIRED.value),
        (batch.c.is_duplicate, StoreOutcome.DUPLICATE.value),
        (is_full, StoreOutcome.QUEUE_FULL.value),
        else_=StoreOutcome.STORED.value,
    )
    return (
        select(batch, outcome.label("outcome"))
        .select_from(batch.outerjoin(locked, locked.c.id == batch.c.pairing_id))
        .cte("classified")
    )


def build_store_statement() -> Executable:
    """Insert the storable envelopes in order, notify the other processes and return outcomes."""
    classified = classify_batch()
    copied_columns = (*WIRE_COLUMNS, "pairing_id")
    storable = (
        select(*classified.c[copied_columns], bindparam("expiry_time", type_=BigInteger))
        .where(classified.c.outcome == StoreOutcome.STORED.value)
        .order_by(classified.c.position)
    )
    inserted = (
        insert(EnvelopeRow)
        .from_select([*copied_columns, "expires_at"], storable)
        .on_conflict_do_nothing()
        .returning(*envelopes.c["id", "recipient_id", "pairing_id"], CIPHERTEXT_SIZE)
        .cte("inserted")
    )
    keys = func.string_agg(func.concat(" ", inserted.c.recipient_id, " ", inserted.c.id), "")
    payload = func.concat(bindparam("process_id", type_=Text), keys)
    notification = select(func.pg_notify(Channel.ENVELOPES_STORED.value, payload)).having(
        func.count(inserted.c.id) > 0
    )
    outcomes = func.array_agg(aggregate_order_by(classified.c.outcome, classified.c.position))
    return select(outcomes, notification.scalar_subquery()).add_cte(update_queue_sizes(inserted, 1))


STORE_ENVELOPES = build_store_statement()
