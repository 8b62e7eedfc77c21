"""Routes through which the preview and the acceptance tests control and inspect the relay."""

import asyncio
from collections import Counter
from typing import Annotated, Any

from fastapi import APIRouter, Path, Query
from pydantic import Field
from sqlalchemy import func, select

from dev.clock import AdjustableClock
from mayfly_relay.clock import DAY_MS
from mayfly_relay.database import Base
from mayfly_relay.envelopes.models import EnvelopeRow
from mayfly_relay.envelopes.repository import build_envelope
from mayfly_relay.envelopes.schemas import Envelope
from mayfly_relay.media.models import FragmentRow
from mayfly_relay.media.schemas import MediaStatus
from mayfly_relay.push.schemas import PushTokenRequest
from mayfly_relay.relay import Relay
from mayfly_relay.schemas import DeviceId, LowercaseUuid, Schema

PURGE_RETRY_DELAY_SECONDS = 0.02


class AdvanceClockRequest(Schema):
    advance_ms: int = Field(ge=0, le=10_000 * DAY_MS)


class ClockState(Schema):
    offset_ms: int


class WakeState(Schema):
    wake_count: int


def create_dev_router(relay: Relay, clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/dev")
    wake_counts: Counter[str] = Counter()

    @router.get("/clock")
    async def get_clock() -> ClockState:
        return ClockState(offset_ms=clock.offset_ms)

    @router.post("/clock")
    async def advance_clock(body: AdvanceClockRequest) -> ClockState:
        clock.offset_ms += body.advance_ms
        # A purge that is already running uses the earlier time, so wait for its lock.
        while not await relay.retention.purge_expired_data():  # noqa: ASYNC110
            await asyncio.sleep(PURGE_RETRY_DELAY_SECONDS)
        return ClockState(offset_ms=clock.offset_ms)

    @router.post("/wakes", status_code=204)
    async def receive_wake(body: PushTokenRequest) -> None:
        wake_counts[body.token] += 1

    @router.get("/wakes/{token:path}")
    async def get_wake_count(token: str) -> WakeState:
        return WakeState(wake_count=wake_counts[token])

    @router.get("/envelopes")
    async def list_envelopes(
        recipient_id: Annotated[DeviceId, Query(alias="to")],
    ) -> list[Envelope]:
        statement = (
            select(EnvelopeRow)
            .where(EnvelopeRow.recipient_id == recipient_id)
            .order_by(EnvelopeRow.sequence)
        )
        async with relay.database.begin() as session:
            return [build_envelope(row) for row in await session.scalars(statement)]

    @router.get("/rows")
    async def list_rows() -> dict[str, list[dict[str, Any]]]:
        """Every row of every table, as a copy of the database would hold it."""
        async with relay.database.begin() as session:
            return {
                name: [dict(row) for row in (await session.execute(select(table))).mappings()]
                for name, table in Base.metadata.tables.items()
            }

    @router.get("/media/{id}")
    async def count_fragments(media_id: Annotated[LowercaseUuid, Path(alias="id")]) -> MediaStatus:
        statement = select(func.count()).where(FragmentRow.media_id == media_id)
        async with relay.database.begin() as session:
            return MediaStatus(fragment_count=(await session.execute(statement)).scalar_one())

    return router
