"""The parts that the statements share."""

from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Select,
    SQLColumnExpression,
    TableValuedAlias,
    any_,
    bindparam,
    column,
    func,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine

from mayfly_relay.envelopes.models import EnvelopeRow
from mayfly_relay.pairing.models import PairingRow

# The columns that correspond to the fields of `Envelope`.
WIRE_COLUMNS = ("id", "sender_id", "recipient_id", "nonce", "ciphertext", "sent_at")
KEY_COLUMNS = ("recipient_id", "id")

envelopes = EnvelopeRow.__table__
CIPHERTEXT_SIZE = func.octet_length(EnvelopeRow.ciphertext).label("size")


def unnest_batch(column_names: tuple[str, ...], **extra_types: TypeEngine[Any]) -> TableValuedAlias:
    """Turn the array parameters `batch_{name}` into rows, numbered by `position` from 1."""
    types = {name: envelopes.c[name].type for name in column_names} | extra_types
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


def select_batch_by_key(*columns: Any) -> Select[*tuple[Any, ...]]:
    keys = unnest_batch(KEY_COLUMNS)
    found = select_by_key(keys, *columns).lateral("found")
    return select(found).select_from(keys.join(found, true())).order_by(keys.c.position)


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
