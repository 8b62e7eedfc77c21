from collections.abc import Collection, Sequence

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mayfly_relay.envelopes.models import EnvelopeRow
from mayfly_relay.pairing.repository import match_any_pairing
from mayfly_relay.push.models import PushTokenRow
from mayfly_relay.retention import compute_expiry


async def save_token(session: AsyncSession, device_id: str, token: str, needed_until: int) -> None:
    """A replacement keeps `expires_at`, which would otherwise record when the app last ran.

    An unchanged token is not written again. A phone registers all its identities at each start,
    and their new row versions would be adjacent in the heap.
    """
    stored_token = select(PushTokenRow.token).where(PushTokenRow.device_id == device_id)
    if await session.scalar(stored_token) == token:
        return
    await session.execute(
        insert(PushTokenRow)
        .values(device_id=device_id, token=token, expires_at=compute_expiry(needed_until))
        .on_conflict_do_update(index_elements=[PushTokenRow.device_id], set_={"token": token})
    )


async def extend_tokens(
    session: AsyncSession, device_ids: Collection[str], needed_until: int
) -> None:
    """Keep the devices' tokens for `RETENTION_MS` after the end of a pairing or code."""
    locked_ids = (
        select(PushTokenRow.device_id)
        .where(PushTokenRow.device_id.in_(device_ids))
        .order_by(PushTokenRow.device_id)
        .with_for_update()
    )
    await session.execute(
        update(PushTokenRow)
        .where(PushTokenRow.device_id.in_(locked_ids))
        .values(expires_at=func.greatest(PushTokenRow.expires_at, compute_expiry(needed_until)))
    )


async def get_tokens_with_waiting_envelopes(
    session: AsyncSession, device_ids: Sequence[str]
) -> Sequence[str]:
    statement = select(PushTokenRow.token).where(
        PushTokenRow.device_id.in_(device_ids),
        exists().where(EnvelopeRow.recipient_id == PushTokenRow.device_id),
    )
    return (await session.scalars(statement)).all()


async def delete_for_device(session: AsyncSession, device_id: str) -> None:
    await session.execute(delete(PushTokenRow).where(PushTokenRow.device_id == device_id))


async def delete_expired_tokens(
    session: AsyncSession, now: int, device_id: str | None, limit: int
) -> int:
    """Delete up to `limit` expired tokens of devices without a pairing, and return the count."""
    expired_ids = (
        select(PushTokenRow.device_id)
        .where(PushTokenRow.expires_at <= now, ~match_any_pairing(PushTokenRow.device_id))
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    if device_id is not None:
        expired_ids = expired_ids.where(PushTokenRow.device_id == device_id)
    deleted_ids = await session.scalars(
        delete(PushTokenRow)
        .where(PushTokenRow.device_id.in_(expired_ids))
        .returning(PushTokenRow.device_id)
    )
    return len(deleted_ids.all())
