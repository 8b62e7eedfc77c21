"""The queries that select envelopes and media for `ChunkedDeleter`."""

from sqlalchemy import ColumnElement, Select, and_, or_, select

from mayfly_relay.envelopes.models import EnvelopeRow
from mayfly_relay.media.models import MediaRow
from mayfly_relay.media.repository import match_device_media, match_own_media
from mayfly_relay.pairing.repository import match_pairing

EnvelopeKeyQuery = Select[str, str]
MediaIdQuery = Select[str]

ENVELOPE_KEYS = select(EnvelopeRow.recipient_id, EnvelopeRow.id)
MEDIA_IDS = select(MediaRow.id)


def _match_device_envelopes(device_id: str) -> ColumnElement[bool]:
    return or_(EnvelopeRow.sender_id == device_id, EnvelopeRow.recipient_id == device_id)


def select_device_envelopes(device_id: str, kept_outgoing_ids: list[str]) -> EnvelopeKeyQuery:
    is_kept = and_(EnvelopeRow.sender_id == device_id, EnvelopeRow.id.in_(kept_outgoing_ids))
    return ENVELOPE_KEYS.where(_match_device_envelopes(device_id), ~is_kept)


def select_incoming_envelopes(device_id: str) -> EnvelopeKeyQuery:
    return ENVELOPE_KEYS.where(EnvelopeRow.recipient_id == device_id)


def select_unpaired_envelopes(sender_id: str, recipient_id: str) -> EnvelopeKeyQuery:
    """Selects nothing once the devices have paired again."""
    return ENVELOPE_KEYS.where(
        EnvelopeRow.sender_id == sender_id,
        EnvelopeRow.recipient_id == recipient_id,
        ~match_pairing(sender_id, recipient_id),
    )


def select_expired_envelopes(now: int, device_id: str | None) -> EnvelopeKeyQuery:
    """Oldest first."""
    query = ENVELOPE_KEYS.where(EnvelopeRow.expires_at <= now).order_by(EnvelopeRow.expires_at)
    return query if device_id is None else query.where(_match_device_envelopes(device_id))


def select_own_media(device_id: str, media_id: str) -> MediaIdQuery:
    return MEDIA_IDS.where(match_own_media(device_id, media_id))


def select_device_media(device_id: str) -> MediaIdQuery:
    return MEDIA_IDS.where(match_device_media(device_id))


def select_unpaired_media(device_id: str, peer_id: str) -> MediaIdQuery:
    """Selects nothing once the devices have paired again."""
    pair = (device_id, peer_id)
    return MEDIA_IDS.where(
        MediaRow.owner_id.in_(pair), MediaRow.recipient_id.in_(pair), ~match_pairing(*pair)
    )


def select_expired_media(now: int, device_id: str | None) -> MediaIdQuery:
    query = MEDIA_IDS if device_id is None else select_device_media(device_id)
    return query.where(MediaRow.expires_at <= now)
