import pytest

from mayfly_relay import rate_limits
from mayfly_relay.clock import HOUR_MS
from mayfly_relay.errors import RelayError
from mayfly_relay.rate_limits import RateLimiter


@pytest.fixture
def limiter(clock, monkeypatch):
    monkeypatch.setattr(rate_limits, "MAX_TRACKED_KEYS", 2)
    return RateLimiter("LIMIT", 2, HOUR_MS, clock)


def test_evicts_the_oldest_bucket_beyond_the_key_limit(limiter):
    for key in ("first", "second", "third"):
        limiter.consume(key, 2)
    limiter.consume("first", 2)
    with pytest.raises(RelayError):
        limiter.consume("third")


def test_keeps_the_bucket_that_was_charged_again(limiter):
    for key in ("first", "second", "first", "third"):
        limiter.consume(key)
    with pytest.raises(RelayError):
        limiter.consume("first")


def test_evicts_a_bucket_that_has_refilled(limiter, clock):
    limiter.consume("first")
    clock.advance(HOUR_MS)
    limiter.consume("second")
    assert list(limiter._buckets) == ["second"]
