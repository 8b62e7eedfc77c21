"""Each delete function returns the names of the files to remove after the commit."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, delete, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mayfly_relay.media.models import FragmentRow, MediaRow


def _involves_device(device_id: str) -> ColumnElement[bool]:
    return or_(MediaRow.owner_id == device_id, MediaRow.recipient_id == device_id)


async def get_media(session: AsyncSession, media_id: str) -> MediaRow | None:
    return await session.get(MediaRow, media_id)


async def lock_or_create_media(
    session: AsyncSession, *, media_id: str, owner_id: str, recipient_id: str, expires_at: int
) -> MediaRow:
    statement = (
        insert(MediaRow)
        .values(id=media_id, owner_id=owner_id, recipient_id=recipient_id, expires_at=expires_at)
        # Changes nothing, but locks and returns an existing row.
        .on_conflict_do_update(index_elements=[MediaRow.id], set_={"owner_id": MediaRow.owner_id})
        .returning(MediaRow)
    )
    return (await session.scalars(statement)).one()


async def replace_fragment(session: AsyncSession, fragment: FragmentRow) -> list[str]:
    replaced_names = await session.scalars(
        delete(FragmentRow)
        .where(
            FragmentRow.media_id == fragment.media_id,
            FragmentRow.fragment_index == fragment.fragment_index,
        )
        .returning(FragmentRow.file_name)
    )
    session.add(fragment)
    return list(replaced_names)


async def sum_other_fragment_bytes(
    session: AsyncSession, owner_id: str, media_id: str, fragment_index: int
) -> int:
    """Sum the owner's fragments, except the one that an upload would replace."""
    statement = (
        select(func.sum(FragmentRow.size_bytes))
        .join(MediaRow)
        .where(
            MediaRow.owner_id == owner_id,
            or_(FragmentRow.media_id != media_id, FragmentRow.fragment_index != fragment_index),
        )
    )
    return int(await session.scalar(statement) or 0)


async def get_file_name(
    session: AsyncSession, recipient_id: str, media_id: str, fragment_index: int, now: int
) -> str | None:
    return await session.scalar(
        select(FragmentRow.file_name)
        .join(MediaRow)
        .where(
            MediaRow.id == media_id,
            MediaRow.recipient_id == recipient_id,
            MediaRow.expires_at > now,
            FragmentRow.fragment_index == fragment_index,
        )
    )


async def count_fragments(session: AsyncSession, device_id: str, media_id: str, now: int) -> int:
    statement = (
        select(func.count())
        .join_from(FragmentRow, MediaRow)
        .where(MediaRow.id == media_id, _involves_device(device_id), MediaRow.expires_at > now)
    )
    return (await session.execute(statement)).scalar_one()


async def get_referenced_file_names(session: AsyncSession, file_names: Sequence[str]) -> set[str]:
    statement = select(FragmentRow.file_name).where(FragmentRow.file_name.in_(file_names))
    return set(await session.scalars(statement))


async def delete_media(session: AsyncSession, device_id: str, media_id: str) -> list[str]:
    return await _delete_where(session, and_(MediaRow.id == media_id, _involves_device(device_id)))


async def delete_for_pairing(session: AsyncSession, device_id: str, peer_id: str) -> list[str]:
    pair = (device_id, peer_id)
    return await _delete_where(
        session, and_(MediaRow.owner_id.in_(pair), MediaRow.recipient_id.in_(pair))
    )


async def delete_for_device(session: AsyncSession, device_id: str) -> list[str]:
    return await _delete_where(session, _involves_device(device_id))


async def delete_expired(session: AsyncSession, now: int, limit: int) -> list[str]:
    return await _delete_where(session, MediaRow.expires_at <= now, limit)


async def _delete_where(
    session: AsyncSession, condition: ColumnElement[bool], limit: int | None = None
) -> list[str]:
    media_ids = (
        select(MediaRow.id).where(condition).order_by(MediaRow.id).limit(limit).with_for_update()
    )
    # Waits for uploads that hold these rows, so that the next statement sees their fragments.
    await session.execute(media_ids)
    deleted = delete(MediaRow).where(MediaRow.id.in_(media_ids)).returning(MediaRow.id).cte()
    # The statement's snapshot still contains the fragments that the cascade deletes.
    statement = select(FragmentRow.file_name).join(deleted, deleted.c.id == FragmentRow.media_id)
    return list(await session.scalars(statement))
