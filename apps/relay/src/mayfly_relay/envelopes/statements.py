"""The statements of the socket events' batches. They are built once, so they are compiled once.

A batch passes its rows as one array per column. tests/envelopes/test_plans.py checks the plans.
"""

from typing import Any

from sqlalchemy import (
    CTE,
    BigInteger,
    BindParameter,
    TableValuedAlias,
    Update,
    any_,
    bindparam,
    column,
    delete,
    func,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.types import TypeEngine

from mayfly_relay.database import DeviceIdText
from mayfly_relay.envelopes.models import EnvelopeRow
from mayfly_relay.pairing.models import PairingRow

MAX_PAGE_BYTES = 1024 * 1024
# The columns that correspond to the fields of `Envelope`.
WIRE_COLUMNS = ("id", "sender_id", "recipient_id", "nonce", "ciphertext", "sent_at")
INSERTED_COLUMNS = (*WIRE_COLUMNS, "pairing_id", "expires_at")

envelopes = EnvelopeRow.__table__
ciphertext_size = func.octet_length(EnvelopeRow.ciphertext).label("size")


def bind_array(name: str, item_type: TypeEngine[Any]) -> BindParameter[Any]:
    return bindparam(f"{name}_array", type_=ARRAY(item_type, dimensions=1))


def unnest_arrays(**types: TypeEngine[Any]) -> TableValuedAlias:
    """Turn the parameters `{name}_array` into rows, numbered by `position` from 1."""
    return (
        func.unnest(*(bind_array(name, types[name]) for name in types))
        .table_valued(*(column(name, types[name]) for name in types), with_ordinality="position")
        .render_derived()
    )


def update_queue_sizes(changed: CTE, sign: int) -> Update:
    """Add (`sign=1`) or subtract (`sign=-1`) each `(pairing_id, size)` in `pairings`."""
    totals = (
        select(
            changed.c.pairing_id,
            func.count().label("row_count"),
            func.sum(changed.c.size).label("byte_count"),
        )
        .group_by(changed.c.pairing_id)
        .subquery()
    )
    return (
        update(PairingRow)
        .where(PairingRow.id == totals.c.pairing_id)
        .values(
            queued_count=PairingRow.queued_count + sign * totals.c.row_count,
            queued_bytes=PairingRow.queued_bytes + sign * totals.c.byte_count,
        )
    )


directions = unnest_arrays(sender_id=DeviceIdText, recipient_id=DeviceIdText)
SELECT_PAIRINGS_BY_DIRECTION = select(PairingRow.__table__).where(
    tuple_(PairingRow.sender_id, PairingRow.recipient_id).in_(
        select(directions.c.sender_id, directions.c.recipient_id)
    )
)
TRY_LOCK_PAIRINGS_BY_DIRECTION = SELECT_PAIRINGS_BY_DIRECTION.with_for_update(skip_locked=True)

SELECT_PAIRING_IDS = select(PairingRow.id).where(
    PairingRow.id == any_(bind_array("id", BigInteger()))
)
LOCK_PAIRING_IDS = SELECT_PAIRING_IDS.order_by(PairingRow.id).with_for_update()
TRY_LOCK_PAIRING_IDS = SELECT_PAIRING_IDS.with_for_update(skip_locked=True)

new_rows = unnest_arrays(**{name: envelopes.c[name].type for name in INSERTED_COLUMNS})
inserted = (
    insert(envelopes)  # type: ignore[arg-type]
    .from_select(
        INSERTED_COLUMNS, select(*new_rows.c[INSERTED_COLUMNS]).order_by(new_rows.c.position)
    )
    .on_conflict_do_nothing()
    .returning(EnvelopeRow.pairing_id, ciphertext_size)
    .cte("inserted")
)
INSERT_ENVELOPES = update_queue_sizes(inserted, sign=1)

# An ID is random, so it finds one row, unless a sender chose to repeat it for another recipient.
has_listed_id = EnvelopeRow.id == any_(bind_array("id", envelopes.c.id.type))
SELECT_ENVELOPES = (
    select(*envelopes.c[WIRE_COLUMNS]).where(has_listed_id).order_by(EnvelopeRow.sequence)
)
SELECT_LOCATIONS = select(
    EnvelopeRow.id, EnvelopeRow.recipient_id, EnvelopeRow.sequence, EnvelopeRow.pairing_id
).where(has_listed_id)
deleted = (
    delete(envelopes)  # type: ignore[arg-type]
    .where(has_listed_id, EnvelopeRow.sequence == any_(bind_array("sequence", BigInteger())))
    .returning(EnvelopeRow.pairing_id, ciphertext_size)
    .cte("deleted")
)
DELETE_ENVELOPES = update_queue_sizes(deleted, sign=-1)

# Each recipient's oldest `limit` envelopes, up to the one that crosses MAX_PAGE_BYTES.
queries = unnest_arrays(recipient_id=DeviceIdText, limit=BigInteger())
cumulative_bytes = func.sum(ciphertext_size).over(order_by=EnvelopeRow.sequence)
next_sequence = func.lead(EnvelopeRow.sequence).over(order_by=EnvelopeRow.sequence)
page = (
    select(
        envelopes,
        (cumulative_bytes - ciphertext_size).label("byte_offset"),
        next_sequence.is_not(None).label("has_next"),
    )
    .where(
        EnvelopeRow.recipient_id == queries.c.recipient_id,
        EnvelopeRow.expires_at > bindparam("now"),
    )
    .order_by(EnvelopeRow.sequence)
    .limit(queries.c.limit)
    .lateral("page")
)
SELECT_OLDEST_PAGES = (
    select(queries.c.position, page)
    .select_from(queries.join(page, page.c.byte_offset < MAX_PAGE_BYTES))
    .order_by(page.c.sequence)
)
