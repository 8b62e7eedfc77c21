"""Scheduled deletion of expired data."""

from mayfly_relay.clock import DAY_MS, MINUTE_MS

# How long the relay keeps an envelope, a media file or an uncollected claim.
RETENTION_MS = 7 * DAY_MS
EXPIRY_RESOLUTION_MS = 10 * MINUTE_MS


def compute_expiry(start_time: int, duration_ms: int = RETENTION_MS) -> int:
    """Return the end of the retention that begins at `start_time`, rounded down.

    The identities of one phone connect together, so exact times in their rows would link them.
    """
    return (start_time + duration_ms) // EXPIRY_RESOLUTION_MS * EXPIRY_RESOLUTION_MS
