from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from mayfly_relay.envelopes import statements
from mayfly_relay.envelopes.schemas import Envelope, PullAck


class EnvelopeKey(NamedTuple):
    recipient_id: str
    id: str


class Direction(NamedTuple):
    sender_id: str
    recipient_id: str


class PageQuery(NamedTuple):
    recipient_id: str
    limit: int


@dataclass(slots=True)
class Queue:
    """The envelopes of one direction of a pairing."""

    pairing_id: int
    row_count: int
    byte_count: int


def _build_arrays(items: Collection[object], names: Sequence[str]) -> dict[str, Any]:
    return {f"{name}_array": [getattr(item, name) for item in items] for name in names}


def build_envelope(row: object) -> Envelope:
    return Envelope.model_validate(row, from_attributes=True, by_alias=False, by_name=True)


async def get_paired_directions(
    connection: AsyncConnection, directions: Collection[Direction]
) -> set[Direction]:
    rows = await connection.execute(
        statements.SELECT_PAIRINGS_BY_DIRECTION, _build_arrays(directions, Direction._fields)
    )
    return {Direction(row.sender_id, row.recipient_id) for row in rows}


async def try_lock_queues(
    connection: AsyncConnection, directions: Collection[Direction]
) -> dict[Direction, Queue]:
    """Omit the directions that are unpaired, or that another transaction has locked."""
    rows = await connection.execute(
        statements.TRY_LOCK_PAIRINGS_BY_DIRECTION, _build_arrays(directions, Direction._fields)
    )
    return {
        Direction(row.sender_id, row.recipient_id): Queue(
            row.id, row.queued_count, row.queued_bytes
        )
        for row in rows
    }


async def get_stored_keys(
    connection: AsyncConnection, keys: Collection[EnvelopeKey]
) -> set[EnvelopeKey]:
    return set(await _get_locations(connection, keys))


async def insert_envelopes(
    connection: AsyncConnection,
    envelopes: Sequence[Envelope],
    pairing_ids: Sequence[int],
    expires_at: int,
) -> None:
    """Insert in order, and charge the quota. The caller has locked the pairings."""
    parameters = {
        **_build_arrays(envelopes, statements.WIRE_COLUMNS),
        "pairing_id_array": pairing_ids,
        "expires_at_array": [expires_at] * len(envelopes),
    }
    await connection.execute(statements.INSERT_ENVELOPES, parameters)


async def delete_envelopes(connection: AsyncConnection, keys: Collection[EnvelopeKey]) -> None:
    """Delete the envelopes and release their quota, waiting for their pairings' locks."""
    locations = (await _get_locations(connection, keys)).values()
    pairing_ids = {location.pairing_id for location in locations}
    await connection.execute(statements.LOCK_PAIRING_IDS, {"id_array": list(pairing_ids)})
    await _delete_locations(connection, locations)


async def try_delete_envelopes(
    connection: AsyncConnection, keys: Collection[EnvelopeKey]
) -> set[EnvelopeKey]:
    """Like `delete_envelopes`, but skip and return the keys whose pairings are locked."""
    locations = await _get_locations(connection, keys)
    busy_ids = await _try_lock_pairings(connection, {row.pairing_id for row in locations.values()})
    await _delete_locations(
        connection, [row for row in locations.values() if row.pairing_id not in busy_ids]
    )
    return {key for key, row in locations.items() if row.pairing_id in busy_ids}


async def get_envelopes(
    connection: AsyncConnection, keys: Collection[EnvelopeKey]
) -> list[Envelope]:
    """Return the envelopes that are still stored, oldest first."""
    rows = await connection.execute(statements.SELECT_ENVELOPES, _build_arrays(keys, ["id"]))
    return [build_envelope(row) for row in rows if (row.recipient_id, row.id) in keys]


async def get_oldest_pages(
    connection: AsyncConnection, queries: Sequence[PageQuery], now: int
) -> list[PullAck]:
    pages = [PullAck(accepted=True, envelopes=[], has_more=False) for _ in queries]
    parameters = {**_build_arrays(queries, PageQuery._fields), "now": now}
    for row in await connection.execute(statements.SELECT_OLDEST_PAGES, parameters):
        page = pages[row.position - 1]
        page.envelopes.append(build_envelope(row))
        page.has_more = row.has_next
    return pages


async def get_total_size(connection: AsyncConnection) -> tuple[int, int]:
    """Return the number of stored envelopes and their ciphertext bytes. It reads every row."""
    statement = select(func.count(), func.coalesce(func.sum(statements.ciphertext_size), 0))
    row_count, byte_count = (await connection.execute(statement)).one()
    return row_count, byte_count


async def _get_locations(
    connection: AsyncConnection, keys: Collection[EnvelopeKey]
) -> dict[EnvelopeKey, Row[*tuple[Any, ...]]]:
    rows = await connection.execute(statements.SELECT_LOCATIONS, _build_arrays(keys, ["id"]))
    rows_by_key = {EnvelopeKey(row.recipient_id, row.id): row for row in rows}
    return {key: rows_by_key[key] for key in keys if key in rows_by_key}


async def _try_lock_pairings(connection: AsyncConnection, pairing_ids: set[int]) -> set[int]:
    """Return the IDs of the pairings that another transaction has locked."""
    locked_ids = await connection.scalars(
        statements.TRY_LOCK_PAIRING_IDS, {"id_array": list(pairing_ids)}
    )
    other_ids = list(pairing_ids.difference(locked_ids))
    if not other_ids:
        return set()
    return set(await connection.scalars(statements.SELECT_PAIRING_IDS, {"id_array": other_ids}))


async def _delete_locations(connection: AsyncConnection, locations: Collection[object]) -> None:
    await connection.execute(
        statements.DELETE_ENVELOPES, _build_arrays(locations, ["id", "sequence"])
    )
