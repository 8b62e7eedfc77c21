from collections.abc import Sequence

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, delete, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mayfly_relay.envelopes.models import EnvelopeRow
from mayfly_relay.notifications import Channel, notify_each
from mayfly_relay.pairing.models import CodeRow, PairingRow
from mayfly_relay.pairing.schemas import CODE_LENGTH

IS_INVITATION = func.length(CodeRow.code) > CODE_LENGTH


async def get_code(session: AsyncSession, code: str) -> CodeRow | None:
    return await session.get(CodeRow, code)


async def lock_code(session: AsyncSession, code: str) -> CodeRow | None:
    """Read the code's current state and lock it against the purge."""
    return await session.get(CodeRow, code, with_for_update=True, populate_existing=True)


async def get_open_code_expiry_times(
    session: AsyncSession, initiator_id: str, now: int, *conditions: ColumnElement[bool]
) -> Sequence[int]:
    """Includes invitations, unless `conditions` exclude them."""
    statement = select(CodeRow.expires_at).where(
        CodeRow.initiator_id == initiator_id, CodeRow.joiner_id.is_(None), CodeRow.expires_at > now
    )
    return (await session.scalars(statement.where(*conditions))).all()


async def get_peer_ids(session: AsyncSession, device_id: str) -> Sequence[str]:
    statement = select(PairingRow.recipient_id).where(PairingRow.sender_id == device_id)
    return (await session.scalars(statement)).all()


def match_pairing(sender_id: str, recipient_id: str) -> ColumnElement[bool]:
    return exists().where(
        PairingRow.sender_id == sender_id, PairingRow.recipient_id == recipient_id
    )


def match_any_pairing(device_id: SQLColumnExpression[str] | str) -> ColumnElement[bool]:
    return exists().where(PairingRow.sender_id == device_id)


def match_device_codes(device_id: str) -> ColumnElement[bool]:
    return or_(CodeRow.initiator_id == device_id, CodeRow.joiner_id == device_id)


def _match_pair_codes(device_id: str, peer_id: str) -> ColumnElement[bool]:
    pair = (device_id, peer_id)
    return and_(CodeRow.initiator_id.in_(pair), CodeRow.joiner_id.in_(pair))


def _match_needed_claims(joiner_id: str) -> ColumnElement[bool]:
    """Match the invitation claims without which the joiner's stored envelopes cannot be opened."""
    has_envelopes = exists().where(
        EnvelopeRow.sender_id == joiner_id,
        EnvelopeRow.recipient_id == CodeRow.initiator_id,
    )
    is_joiner = CodeRow.joiner_id.is_not_distinct_from(joiner_id)
    return and_(IS_INVITATION, is_joiner, ~CodeRow.is_collected, has_envelopes)


async def is_paired(session: AsyncSession, sender_id: str, recipient_id: str) -> bool:
    return bool(await session.scalar(select(match_pairing(sender_id, recipient_id))))


async def has_pairing(session: AsyncSession, device_id: str) -> bool:
    return bool(await session.scalar(select(match_any_pairing(device_id))))


def add_pairing(session: AsyncSession, device_id: str, peer_id: str) -> None:
    session.add(PairingRow(sender_id=device_id, recipient_id=peer_id))
    session.add(PairingRow(sender_id=peer_id, recipient_id=device_id))


async def delete_pairing(session: AsyncSession, device_id: str, peer_id: str) -> set[str]:
    """Delete both directions of the pairing and the claimed code that created it.

    The envelopes from `device_id` outlive the pairing, and so does a claim that they need.
    Returns the two device IDs, or none if the devices were not paired.
    """
    pair = (device_id, peer_id)
    unpaired_ids = await _delete_pairings(
        session, and_(PairingRow.sender_id.in_(pair), PairingRow.recipient_id.in_(pair))
    )
    await session.execute(
        delete(CodeRow).where(
            _match_pair_codes(device_id, peer_id), ~_match_needed_claims(device_id)
        )
    )
    return unpaired_ids


async def delete_pair_codes(session: AsyncSession, device_id: str, peer_id: str) -> None:
    await session.execute(delete(CodeRow).where(_match_pair_codes(device_id, peer_id)))


async def delete_for_device(
    session: AsyncSession, device_id: str, *, keep_needed_claims: bool
) -> set[str]:
    """Delete the device's pairings and codes, and return the IDs of its former peers."""
    unpaired_ids = await _delete_pairings(
        session, or_(PairingRow.sender_id == device_id, PairingRow.recipient_id == device_id)
    )
    statement = delete(CodeRow).where(match_device_codes(device_id))
    if keep_needed_claims:
        statement = statement.where(~_match_needed_claims(device_id))
    await session.execute(statement)
    return unpaired_ids - {device_id}


async def _delete_pairings(session: AsyncSession, condition: ColumnElement[bool]) -> set[str]:
    # Waits for envelope batches that hold these rows, so later statements see their envelopes.
    device_ids = await session.scalars(
        select(PairingRow.sender_id).where(condition).order_by(PairingRow.id).with_for_update()
    )
    unpaired_ids = set(device_ids)
    await session.execute(delete(PairingRow).where(condition))
    await notify_each(session, Channel.PAIRING_ENDED, list(unpaired_ids))
    return unpaired_ids


def _match_expired_codes(now: int, device_id: str | None) -> ColumnElement[bool]:
    is_expired = CodeRow.purge_at <= now
    return is_expired if device_id is None else and_(is_expired, match_device_codes(device_id))


async def delete_expired_codes(
    session: AsyncSession, now: int, device_id: str | None, limit: int
) -> int:
    """Delete up to `limit` expired codes that are unclaimed or collected, and return the count."""
    expired_codes = (
        select(CodeRow.code)
        .where(
            _match_expired_codes(now, device_id),
            or_(CodeRow.joiner_id.is_(None), CodeRow.is_collected),
        )
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    deleted = delete(CodeRow).where(CodeRow.code.in_(expired_codes)).returning(CodeRow.code).cte()
    return (await session.execute(select(func.count()).select_from(deleted))).scalar_one()


async def get_expired_claims(
    session: AsyncSession, now: int, device_id: str | None, limit: int
) -> Sequence[CodeRow]:
    statement = (
        select(CodeRow)
        .where(
            _match_expired_codes(now, device_id),
            CodeRow.joiner_id.is_not(None),
            ~CodeRow.is_collected,
        )
        .limit(limit)
    )
    return (await session.scalars(statement)).all()
