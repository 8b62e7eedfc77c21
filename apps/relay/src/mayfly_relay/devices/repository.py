from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, literal, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from mayfly_relay.devices.schemas import DeviceReport, StoredItems
from mayfly_relay.envelopes.models import EnvelopeRow
from mayfly_relay.media.models import FragmentRow, MediaRow
from mayfly_relay.pairing.models import CodeRow, PairingRow
from mayfly_relay.pairing.repository import match_device_codes
from mayfly_relay.push.models import PushTokenRow


async def get_report(session: AsyncSession, device_id: str) -> DeviceReport:
    async def aggregate_rows(
        condition: ColumnElement[bool],
        size_bytes: SQLColumnExpression[Any] | None = None,
        expires_at: SQLColumnExpression[int] | None = None,
    ) -> StoredItems:
        statement: Select[int, Any, Any, Any] = select(
            func.count(),
            literal(0) if size_bytes is None else func.coalesce(func.sum(size_bytes), 0),
            null() if expires_at is None else func.min(expires_at),
            null() if expires_at is None else func.max(expires_at),
        ).where(condition)
        count, size, first_expires_at, last_expires_at = (await session.execute(statement)).one()
        return StoredItems(
            count=count,
            size_bytes=int(size),
            first_expires_at=first_expires_at,
            last_expires_at=last_expires_at,
        )

    envelope_size = func.octet_length(EnvelopeRow.ciphertext)
    media_size = (
        select(func.sum(FragmentRow.size_bytes))
        .where(FragmentRow.media_id == MediaRow.id)
        .scalar_subquery()
    )
    connections = await aggregate_rows(PairingRow.sender_id == device_id)
    return DeviceReport(
        connections=connections,
        codes=await aggregate_rows(
            match_device_codes(device_id),
            func.octet_length(CodeRow.prekey_bundle),
            CodeRow.purge_at,
        ),
        incoming_envelopes=await aggregate_rows(
            EnvelopeRow.recipient_id == device_id, envelope_size, EnvelopeRow.expires_at
        ),
        outgoing_envelopes=await aggregate_rows(
            EnvelopeRow.sender_id == device_id, envelope_size, EnvelopeRow.expires_at
        ),
        incoming_media=await aggregate_rows(
            MediaRow.recipient_id == device_id, media_size, MediaRow.expires_at
        ),
        outgoing_media=await aggregate_rows(
            MediaRow.owner_id == device_id, media_size, MediaRow.expires_at
        ),
        push_token=await aggregate_rows(
            PushTokenRow.device_id == device_id,
            func.octet_length(PushTokenRow.token),
            None if connections.count else PushTokenRow.expires_at,
        ),
    )
