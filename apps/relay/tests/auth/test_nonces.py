import pytest

from dev.identity import build_auth_headers, encode_base64
from mayfly_relay.clock import MINUTE_MS
from tests.support.devices import get_error


async def get_device(relay, auth):
    return await relay.http.get("/device", headers=build_auth_headers(auth))


async def test_reports_the_server_time_and_the_expiry(relay, initiator, clock):
    body = (await relay.http.post("/auth/nonce", json={"deviceId": initiator.id})).json()
    assert (body["serverTime"], body["expiresAt"]) == (clock.time_ms, clock.time_ms + 5 * MINUTE_MS)


async def test_a_signature_is_reusable_until_its_nonce_expires(relay, initiator, clock):
    auth = await initiator.fetch_auth()
    await get_device(relay, auth)
    clock.advance(5 * MINUTE_MS - 1)
    assert (await get_device(relay, auth)).status_code == 200


async def test_authenticating_registers_nothing(initiator, database):
    await initiator.get_report()
    await initiator.connect()
    assert await database.dump_rows() == []


async def test_refuses_another_devices_nonce(relay, initiator, third_device):
    auth = third_device.build_auth((await initiator.fetch_auth())["nonce"])
    assert get_error(await get_device(relay, auth)) == (401, "unauthenticated")


async def test_refuses_a_nonce_whose_expiry_was_altered(relay, initiator):
    auth = initiator.build_auth("9" + (await initiator.fetch_auth())["nonce"])
    assert get_error(await get_device(relay, auth)) == (401, "unauthenticated")


async def test_refuses_a_nonce_issued_under_another_secret(initiator, start_relay):
    other_relay = await start_relay(relay_secret="another-secret-of-sufficient-length-0123")
    response = await get_device(other_relay, await initiator.fetch_auth())
    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"signature": encode_base64(bytes(64))}, id="wrong signature"),
        pytest.param({"signature": "AAAA"}, id="short signature"),
        pytest.param({"signingKey": encode_base64(bytes(32))}, id="low-order key"),
        pytest.param({"nonce": "no separator"}, id="malformed nonce"),
    ],
)
async def test_refuses_invalid_credentials(relay, initiator, fields):
    response = await get_device(relay, await initiator.fetch_auth() | fields)
    assert get_error(response) == (401, "unauthenticated")
