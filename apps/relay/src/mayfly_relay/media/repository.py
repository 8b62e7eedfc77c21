from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, delete, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mayfly_relay.media.models import FragmentRow, MediaRow


def match_device_media(device_id: str) -> ColumnElement[bool]:
    return or_(MediaRow.owner_id == device_id, MediaRow.recipient_id == device_id)


def match_own_media(device_id: str, media_id: str) -> ColumnElement[bool]:
    return and_(MediaRow.id == media_id, match_device_media(device_id))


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
    """Return the name of the replaced file, if there is one, to remove after the commit."""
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
    media_size = (
        select(func.sum(FragmentRow.size_bytes))
        .where(
            FragmentRow.media_id == MediaRow.id,
            or_(FragmentRow.media_id != media_id, FragmentRow.fragment_index != fragment_index),
        )
        .scalar_subquery()
    )
    statement = select(func.sum(media_size)).where(MediaRow.owner_id == owner_id)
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
        .where(match_own_media(device_id, media_id), MediaRow.expires_at > now)
    )
    return (await session.execute(statement)).scalar_one()


async def get_referenced_file_names(session: AsyncSession, file_names: Sequence[str]) -> set[str]:
    statement = select(FragmentRow.file_name).where(FragmentRow.file_name.in_(file_names))
    return set(await session.scalars(statement))


async def delete_media(session: AsyncSession, media_ids: Sequence[str]) -> Sequence[str]:
    """Return the names of the fragment files, to remove before the commit."""
    is_selected = MediaRow.id.in_(media_ids)
    # Waits for uploads that hold these rows, so that the next statement sees their fragments.
    await session.execute(
        select(MediaRow.id).where(is_selected).order_by(MediaRow.id).with_for_update()
    )
    file_names = await session.scalars(
        select(FragmentRow.file_name).where(FragmentRow.media_id.in_(media_ids))
    )
    await session.execute(delete(MediaRow).where(is_selected))
    return file_names.all()
