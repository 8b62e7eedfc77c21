"""The socket events' statements. A batch takes one array per column and one round trip.

They are built once, so that SQLAlchemy compiles them once and PostgreSQL plans them once per
connection. That plan may be made while the envelope table is empty, so each lookup is written to
leave the planner one choice of index.
"""

from enum import StrEnum
from typing import Any

from sqlalchemy import (
    CTE,
    BigInteger,
    ColumnElement,
    Executable,
    Select,
    SQLColumnExpression,
    TableValuedAlias,
    Text,
    any_,
    bindparam,
    case,
    column,
    delete,
    func,
    literal_column,
    or_,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by, insert

from mayfly_relay.envelopes.models import EnvelopeRow
from mayfly_relay.notifications import Channel
from mayfly_relay.pairing.models import PairingRow

# A notification names each envelope in 102 bytes and must stay under 8,000.
MAX_BATCH_SIZE = 75
MAX_PAGE_BYTES = 1024 * 1024

# The columns that correspond to the fields of `Envelope`.
WIRE_COLUMNS = ("id", "sender_id", "recipient_id", "nonce", "ciphertext", "sent_at")
KEY_COLUMNS = ("recipient_id", "id")

envelopes = EnvelopeRow.__table__
CIPHERTEXT_SIZE = func.octet_length(EnvelopeRow.ciphertext).label("size")


class StoreOutcome(StrEnum):
    STORED = "stored"
    DUPLICATE = "duplicate"
    NOT_PAIRED = "not_paired"
    QUEUE_FULL = "queue_full"


def unnest_batch(column_names: tuple[str, ...]) -> TableValuedAlias:
    """Turn the array parameters `batch_{name}` into rows, numbered by `position`."""
    types = {name: envelopes.c[name].type for name in column_names}
    return (
        func.unnest(
            *(bindparam(f"batch_{name}", type_=ARRAY(types[name], dimensions=1)) for name in types)
        )
        .table_valued(*(column(name, types[name]) for name in types), with_ordinality="position")
        .render_derived()
    )


def select_by_key(keys: TableValuedAlias, *columns: Any) -> Select[*tuple[Any, ...]]:
    """A correlated lookup by primary key.

    LIMIT keeps it from becoming a join, and IS NOT DISTINCT FROM keeps it off the recipient index.
    """
    same_recipient = envelopes.c.recipient_id.is_not_distinct_from(keys.c.recipient_id)
    return (
        select(*columns).where(envelopes.c.id == keys.c.id, same_recipient).correlate(keys).limit(1)
    )


def is_any_of(
    value: SQLColumnExpression[Any], candidates: ColumnElement[Any]
) -> ColumnElement[bool]:
    """Like IN, but always planned as lookups rather than as a join."""
    return any_(func.array(select(candidates).scalar_subquery())) == value


def lock_pairings(pairing_ids: ColumnElement[int]) -> CTE:
    return (
        select(PairingRow.id, PairingRow.queued_count, PairingRow.queued_bytes)
        .where(is_any_of(PairingRow.id, pairing_ids))
        .order_by(PairingRow.id)
        .with_for_update(key_share=True)
        .cte("locked")
    )


def update_queue_sizes(changed: CTE, sign: int) -> CTE:
    """Add (`sign=1`) or subtract (`sign=-1`) the rows of `changed` in their pairings' counters."""
    totals = (
        select(
            changed.c.pairing_id,
            func.count().label("row_count"),
            func.sum(changed.c.size).label("byte_count"),
        )
        .group_by(changed.c.pairing_id)
        .subquery("totals")
    )
    return (
        update(PairingRow)
        .where(PairingRow.id == totals.c.pairing_id)
        .values(
            queued_count=PairingRow.queued_count + sign * totals.c.row_count,
            queued_bytes=PairingRow.queued_bytes + sign * totals.c.byte_count,
        )
        .cte("counted")
    )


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


def select_batch_by_key(*columns: Any) -> Select[*tuple[Any, ...]]:
    keys = unnest_batch(KEY_COLUMNS)
    found = select_by_key(keys, *columns).lateral("found")
    return select(found).select_from(keys.join(found, true())).order_by(keys.c.position)


def build_delete_statement() -> Executable:
    """Delete envelopes by key and release their share of the quota."""
    # An envelope is never updated, so its physical address is stable within a statement.
    address = literal_column("ctid", Text)
    targets = select_batch_by_key(address.label("address"), envelopes.c.pairing_id).cte("targets")
    locked = lock_pairings(targets.c.pairing_id)
    deleted = (
        delete(EnvelopeRow)
        .where(
            # Always true. PostgreSQL evaluates it first, so pairings are locked before envelopes.
            select(func.count()).select_from(locked).scalar_subquery() >= 0,
            is_any_of(address, targets.c.address),
        )
        .returning(EnvelopeRow.pairing_id, CIPHERTEXT_SIZE)
        .cte("deleted")
    )
    return select(func.count()).select_from(deleted).add_cte(update_queue_sizes(deleted, -1))


def build_page_statement() -> Select[*tuple[Any, ...]]:
    """Select the oldest `limit` envelopes, up to the one that crosses `MAX_PAGE_BYTES`."""
    order = envelopes.c.sequence
    page = (
        select(
            envelopes,
            (func.sum(CIPHERTEXT_SIZE).over(order_by=order) - CIPHERTEXT_SIZE).label("byte_offset"),
            func.lead(order).over(order_by=order).is_not(None).label("has_next"),
        )
        .where(
            envelopes.c.recipient_id == bindparam("recipient_id"),
            envelopes.c.expires_at > bindparam("now"),
        )
        .order_by(order)
        .limit(bindparam("limit"))
        .subquery()
    )
    return select(page).where(page.c.byte_offset < MAX_PAGE_BYTES).order_by(page.c.sequence)


SELECT_OLDEST_PAGE = build_page_statement()
STORE_ENVELOPES = build_store_statement()
DELETE_ENVELOPES = build_delete_statement()
SELECT_ENVELOPES = select_batch_by_key(*envelopes.c[WIRE_COLUMNS])
