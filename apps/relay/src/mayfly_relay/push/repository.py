from collections.abc import Sequence

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mayfly_relay.envelopes.models import EnvelopeRow
from mayfly_relay.push.models import PushTokenRow


async def save_token(session: AsyncSession, device_id: str, token: str) -> None:
    await session.execute(
        insert(PushTokenRow)
        .values(device_id=device_id, token=token)
        .on_conflict_do_update(index_elements=[PushTokenRow.device_id], set_={"token": token})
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
