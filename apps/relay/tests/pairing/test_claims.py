import asyncio

import pytest

from mayfly_relay.clock import HOUR_MS, MINUTE_MS
from tests.support.devices import PREKEY_BUNDLE, get_error

UNKNOWN_CODE = "ZZZZZZZZ"


@pytest.fixture
async def code(initiator):
    return await initiator.create_code()


@pytest.mark.parametrize(
    "nickname",
    [None, "Kite", "é" * 512, "'; -- \u202e👨‍👩‍👧"],
    ids=["none", "plain", "1 KiB", "special"],
)
async def test_a_claim_returns_the_initiator(initiator, joiner, nickname):
    response = await joiner.claim(await initiator.create_code(nickname))
    assert response.json() == {
        "deviceId": initiator.id,
        "publicKey": initiator.public_key,
        "signingKey": initiator.signing_key,
        "nickname": nickname,
        "prekeyBundle": PREKEY_BUNDLE,
    }


async def test_a_claim_notifies_the_initiator(initiator, joiner, code):
    socket = await initiator.connect()
    await joiner.claim(code)
    assert await socket.wait_for_payloads("code:claimed") == [{"code": code}]


async def test_the_joiner_can_send_before_the_claim_is_collected(initiator, joiner, code):
    await joiner.claim(code)
    envelope = await joiner.send_to(initiator)
    assert await initiator.pull() == [envelope]


async def test_the_joiner_can_repeat_an_uncollected_claim_an_hour_later(joiner, code, clock):
    first_response = await joiner.claim(code)
    clock.advance(HOUR_MS)
    assert (await joiner.claim(code)).json() == first_response.json()


async def test_the_joiner_can_repeat_a_collected_claim(initiator, joiner, code):
    first_response = await joiner.claim(code)
    await initiator.request("POST", f"/codes/{code}/collect")
    assert (await joiner.claim(code)).json() == first_response.json()


async def test_exactly_one_of_concurrent_joiners_succeeds(relay, code):
    responses = await asyncio.gather(*(relay.create_device().claim(code) for _ in range(6)))
    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


async def test_devices_that_claim_each_others_codes_pair_once(initiator, joiner, code):
    other_code = await joiner.create_code()
    responses = await asyncio.gather(joiner.claim(code), initiator.claim(other_code))
    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_a_collected_code_is_already_used(initiator, joiner, third_device, code):
    await joiner.claim(code)
    await initiator.request("POST", f"/codes/{code}/collect")
    assert get_error(await third_device.claim(code)) == (409, "code_already_used")


async def test_an_expired_code_is_not_found(joiner, code, clock):
    clock.advance(10 * MINUTE_MS)
    assert get_error(await joiner.claim(code)) == (404, "code_not_found")


async def test_refuses_the_initiators_own_code(initiator, code):
    assert get_error(await initiator.claim(code)) == (400, "own_code")


async def test_names_the_peer_when_already_paired(initiator, joiner, code):
    await initiator.pair_with(joiner)
    response = await joiner.claim(code)
    assert get_error(response) == (400, "already_paired")
    assert response.json()["deviceId"] == initiator.id


async def test_the_same_code_works_after_unpairing(initiator, joiner, code):
    await initiator.pair_with(joiner)
    await joiner.claim(code)
    await joiner.unpair(initiator)
    assert (await joiner.claim(code)).status_code == 200


async def test_refuses_another_devices_public_key(joiner, third_device, code):
    body = {"publicKey": third_device.public_key, "nickname": None}
    response = await joiner.request("POST", f"/codes/{code}/claim", json=body)
    assert get_error(response) == (422, "invalid_request")


async def test_allows_ten_failed_claims_under_concurrent_requests(joiner):
    responses = await asyncio.gather(*(joiner.claim(UNKNOWN_CODE) for _ in range(15)))
    assert sorted(response.status_code for response in responses) == [404] * 10 + [429] * 5


@pytest.mark.relay_settings(failed_claims_per_address_per_minute=1)
async def test_limits_failed_claims_per_address_across_devices(joiner, third_device, code):
    await third_device.claim(UNKNOWN_CODE)
    assert get_error(await joiner.claim(code)) == (429, "rate_limited")


@pytest.mark.relay_settings(failed_claims_per_device_per_minute=1)
async def test_a_successful_claim_does_not_count_as_a_failure(joiner, code):
    await joiner.claim(code)
    assert get_error(await joiner.claim(UNKNOWN_CODE)) == (404, "code_not_found")


@pytest.mark.relay_settings(pairings_per_address_per_hour=1)
async def test_limits_new_pairings_per_address(relay, joiner, code):
    await relay.create_pair()
    assert get_error(await joiner.claim(code)) == (429, "rate_limited")


async def test_the_joiner_reads_its_claim_again(initiator, joiner):
    code = await initiator.create_code("Kite")
    expected_body = (await joiner.claim(code)).json()
    assert (await joiner.request("GET", f"/codes/{code}/claim")).json() == expected_body


async def test_reading_a_claim_does_not_make_one(initiator, joiner):
    response = await joiner.request("GET", f"/codes/{await initiator.create_code()}/claim")
    assert (response.status_code, await joiner.list_peers()) == (404, [])
