from sqlalchemy import BigInteger, Executable, bindparam, func, select

from mayfly_relay.envelopes.statements.parts import (
    CIPHERTEXT_SIZE,
    WIRE_COLUMNS,
    envelopes,
    select_batch_by_key,
    unnest_batch,
)

MAX_PAGE_BYTES = 1024 * 1024


def build_page_statement() -> Executable:
    """Select each recipient's oldest `limit` envelopes, up to the one that crosses the byte cap."""
    queries = unnest_batch(("recipient_id",), limit=BigInteger())
    order = envelopes.c.sequence
    page = (
        select(
            envelopes,
            (func.sum(CIPHERTEXT_SIZE).over(order_by=order) - CIPHERTEXT_SIZE).label("byte_offset"),
            func.lead(order).over(order_by=order).is_not(None).label("has_next"),
        )
        .where(
            envelopes.c.recipient_id == queries.c.recipient_id,
            # The subtraction keeps the lookup off the expiry index.
            envelopes.c.expires_at - bindparam("now") > 0,
        )
        .order_by(order)
        .limit(queries.c.limit)
        .lateral("page")
    )
    return (
        select(queries.c.position, page)
        .select_from(queries.join(page, page.c.byte_offset < MAX_PAGE_BYTES))
        .order_by(page.c.sequence)
    )


SELECT_OLDEST_PAGES = build_page_statement()
SELECT_ENVELOPES = select_batch_by_key(*envelopes.c[WIRE_COLUMNS])
