"""Scheduled deletion of expired data."""

from mayfly_relay.clock import DAY_MS

# How long the relay keeps an envelope, a media file or an uncollected claim.
RETENTION_MS = 7 * DAY_MS
