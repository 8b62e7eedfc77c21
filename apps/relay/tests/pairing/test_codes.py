import asyncio
import re

import pytest

from mayfly_relay.clock import HOUR_MS, MINUTE_MS
from tests.support.devices import get_error


async def test_a_code_has_eight_unambiguous_characters(initiator):
    assert re.fullmatch("[2-9A-HJ-NP-Z]{8}", await initiator.create_code())


async def test_a_new_code_is_open_for_ten_minutes(initiator, clock):
    response = await initiator.request("GET", f"/codes/{await initiator.create_code()}")
    expires_at = clock.time_ms + 10 * MINUTE_MS
    assert response.json() == {
        "state": "open",
        "expiresAt": expires_at,
        "joiner": None,
        "proof": None,
    }


async def test_reports_an_expired_code(initiator, clock):
    code = await initiator.create_code()
    clock.advance(10 * MINUTE_MS)
    assert (await initiator.request("GET", f"/codes/{code}")).json()["state"] == "expired"


async def test_a_code_reported_expired_cannot_be_claimed_on_a_slower_host(initiator, joiner, clock):
    code = await initiator.create_code()
    clock.advance(10 * MINUTE_MS)
    await initiator.request("GET", f"/codes/{code}")
    clock.advance(-MINUTE_MS)
    assert get_error(await joiner.claim(code)) == (404, "code_not_found")


async def test_the_initiator_reads_a_claim_an_hour_later(initiator, joiner, clock):
    code = await initiator.create_code()
    await joiner.claim(code, nickname="Wren")
    clock.advance(HOUR_MS)
    assert (await initiator.request("GET", f"/codes/{code}")).json()["joiner"] == {
        "deviceId": joiner.id,
        "publicKey": joiner.public_key,
        "signingKey": joiner.signing_key,
        "nickname": "Wren",
    }


async def test_a_cancelled_code_cannot_be_claimed(initiator, joiner):
    code = await initiator.create_code()
    await initiator.request("DELETE", f"/codes/{code}")
    assert get_error(await joiner.claim(code)) == (404, "code_not_found")


async def test_a_claimed_code_cannot_be_cancelled(initiator, joiner):
    code = await initiator.create_code()
    await joiner.claim(code)
    response = await initiator.request("DELETE", f"/codes/{code}")
    assert get_error(response) == (409, "code_already_used")


async def test_an_unclaimed_code_cannot_be_collected(initiator):
    response = await initiator.request("POST", f"/codes/{await initiator.create_code()}/collect")
    assert get_error(response) == (409, "code_not_claimed")


async def test_allows_ten_open_codes_under_concurrent_requests(initiator):
    responses = await asyncio.gather(*(initiator.post_code() for _ in range(13)))
    assert sorted(response.status_code for response in responses) == [201] * 10 + [429] * 3


@pytest.mark.relay_settings(max_open_codes=1)
async def test_retry_after_is_the_time_until_an_open_code_expires(initiator, clock):
    await initiator.create_code()
    clock.advance(9 * MINUTE_MS)
    response = await initiator.post_code()
    assert (get_error(response), response.headers["Retry-After"]) == ((429, "too_many_codes"), "60")


@pytest.mark.relay_settings(max_open_codes=1)
async def test_an_expired_code_does_not_count_as_open(initiator, clock):
    await initiator.create_code()
    clock.advance(10 * MINUTE_MS)
    assert (await initiator.post_code()).status_code == 201


@pytest.mark.relay_settings(codes_per_address_per_hour=1)
async def test_limits_codes_per_address_across_devices(initiator, third_device):
    await initiator.create_code()
    assert get_error(await third_device.post_code()) == (429, "rate_limited")


@pytest.mark.parametrize("nickname", ["é" * 513, "a\0b"], ids=["1,026 bytes", "NUL"])
async def test_refuses_an_unstorable_nickname(initiator, nickname):
    assert get_error(await initiator.post_code(nickname)) == (422, "invalid_request")
