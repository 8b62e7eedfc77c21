from sqlalchemy import Executable, Text, delete, func, literal_column, select

from mayfly_relay.envelopes.models import EnvelopeRow
from mayfly_relay.envelopes.statements.parts import (
    CIPHERTEXT_SIZE,
    envelopes,
    is_any_of,
    lock_pairings,
    select_batch_by_key,
    update_queue_sizes,
)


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


DELETE_ENVELOPES = build_delete_statement()
