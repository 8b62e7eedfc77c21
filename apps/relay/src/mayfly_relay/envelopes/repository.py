from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy.ext.asyncio import AsyncConnection

from mayfly_relay.envelopes.schemas import Envelope, PullAck
from mayfly_relay.envelopes.statements.delete import DELETE_ENVELOPES
from mayfly_relay.envelopes.statements.parts import KEY_COLUMNS, WIRE_COLUMNS
from mayfly_relay.envelopes.statements.read import SELECT_ENVELOPES, SELECT_OLDEST_PAGES
from mayfly_relay.envelopes.statements.store import STORE_ENVELOPES, StoreOutcome


class EnvelopeKey(NamedTuple):
    recipient_id: str
    id: str


class PageQuery(NamedTuple):
    recipient_id: str
    limit: int


class QueueQuota(NamedTuple):
    max_count: int
    max_bytes: int


def _build_arrays(items: Sequence[object], column_names: Sequence[str]) -> dict[str, Any]:
    return {f"batch_{name}": [getattr(item, name) for item in items] for name in column_names}


def build_envelope(row: object) -> Envelope:
    return Envelope.model_validate(row, from_attributes=True, by_alias=False, by_name=True)


async def store_envelopes(
    connection: AsyncConnection,
    envelopes: Sequence[Envelope],
    *,
    quota: QueueQuota,
    expires_at: int,
    process_id: str,
) -> list[StoreOutcome]:
    parameters = {
        **_build_arrays(envelopes, WIRE_COLUMNS),
        "max_count": quota.max_count,
        "max_bytes": quota.max_bytes,
        "expiry_time": expires_at,
        "process_id": process_id,
    }
    outcomes = await connection.scalar(STORE_ENVELOPES, parameters)
    return [StoreOutcome(outcome) for outcome in outcomes]


async def delete_envelopes(connection: AsyncConnection, keys: Sequence[EnvelopeKey]) -> None:
    await connection.execute(DELETE_ENVELOPES, _build_arrays(keys, KEY_COLUMNS))


async def get_envelopes(connection: AsyncConnection, keys: Sequence[EnvelopeKey]) -> list[Envelope]:
    rows = await connection.execute(SELECT_ENVELOPES, _build_arrays(keys, KEY_COLUMNS))
    return [build_envelope(row) for row in rows]


async def get_oldest_pages(
    connection: AsyncConnection, queries: Sequence[PageQuery], now: int
) -> list[PullAck]:
    pages = [PullAck(accepted=True, envelopes=[], has_more=False) for _ in queries]
    parameters = {**_build_arrays(queries, PageQuery._fields), "now": now}
    for row in await connection.execute(SELECT_OLDEST_PAGES, parameters):
        page = pages[row.position - 1]
        page.envelopes.append(build_envelope(row))
        page.has_more = row.has_next
    return pages
