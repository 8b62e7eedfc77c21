"""Every route and event against a missing credential, an expired nonce and a third device."""

import pytest

from dev.identity import build_auth_headers
from mayfly_relay.auth.service import NONCE_LIFETIME_MS
from mayfly_relay.envelopes.events import EVENT_HANDLERS
from mayfly_relay.openapi import build_document
from tests.support.devices import ACCEPTED, CLAIM_PROOF, build_refusal, create_uuid, get_error
from tests.support.socket_client import (
    HandshakeRefusedError,
    SocketClient,
    open_authenticated_websocket,
    open_websocket,
)

PUBLIC_ROUTES = {("POST", "/auth/nonce"), ("GET", "/health")}
ALL_ROUTES = {
    (method.upper(), path)
    for path, operations in build_document()["paths"].items()
    for method in operations
}
PROTECTED_ROUTES = sorted(ALL_ROUTES - PUBLIC_ROUTES)
# These create a resource for the caller, so there is no other device's resource to address.
CREATING_ROUTES = {("POST", "/codes"), ("POST", "/invitations"), ("PUT", "/device/push-token")}
# For a third device, each answers as it does when the resource is missing.
THIRD_DEVICE_STATUSES = {
    ("GET", "/codes/{code}"): 404,
    ("DELETE", "/codes/{code}"): 404,
    ("POST", "/codes/{code}/collect"): 404,
    ("POST", "/codes/{code}/claim"): 409,
    ("GET", "/codes/{code}/claim"): 404,
    ("POST", "/codes/{code}/confirm"): 404,
    ("POST", "/invitations/{lookupId}/claim"): 409,
    ("GET", "/pairings"): 200,
    ("DELETE", "/pairings/{deviceId}"): 204,
    ("PUT", "/media/{id}/{index}"): 403,
    ("GET", "/media/{id}/{index}"): 404,
    ("GET", "/media/{id}"): 200,
    ("DELETE", "/media/{id}"): 204,
    ("GET", "/device"): 200,
    ("DELETE", "/device"): 204,
}

for_each_route = pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)


@pytest.fixture
async def conversation(relay, initiator, joiner):
    """A claimed code, an envelope and a fragment between two devices, and a claimed invitation."""
    lookup_id = await initiator.create_invitation()
    await relay.create_device().claim_invitation(lookup_id)
    code = await initiator.create_code()
    await joiner.claim(code)
    return {
        "code": code,
        "lookupId": lookup_id,
        "deviceId": joiner.id,
        "id": await initiator.create_media(joiner),
        "index": 0,
        "envelope": await initiator.send_to(joiner),
    }


async def call_route(relay, method, path, headers, path_values=None, body=None):
    values = path_values or {
        "code": "ZZZZZZZZ",
        "lookupId": "0" * 32,
        "deviceId": "0" * 64,
        "id": create_uuid(),
        "index": 0,
    }
    url = path.format(**values)
    return await relay.http.request(
        method, url, params={"to": values["deviceId"]}, headers=headers, json=body or {}
    )


def test_the_matrix_covers_every_route():
    assert sorted(THIRD_DEVICE_STATUSES.keys() | CREATING_ROUTES) == PROTECTED_ROUTES


@for_each_route
async def test_refuses_a_request_without_credentials(relay, method, path):
    assert get_error(await call_route(relay, method, path, {})) == (401, "unauthenticated")


@for_each_route
async def test_refuses_a_request_with_an_expired_nonce(relay, initiator, clock, method, path):
    headers = build_auth_headers(await initiator.fetch_auth())
    clock.advance(NONCE_LIFETIME_MS)
    assert get_error(await call_route(relay, method, path, headers)) == (401, "nonce_expired")


@for_each_route
async def test_refuses_a_third_device_under_anothers_id(
    relay, initiator, third_device, method, path
):
    nonce = (await initiator.fetch_auth())["nonce"]
    headers = build_auth_headers(third_device.build_auth(nonce) | {"deviceId": initiator.id})
    assert get_error(await call_route(relay, method, path, headers)) == (401, "unauthenticated")


@pytest.mark.parametrize(("method", "path"), THIRD_DEVICE_STATUSES)
async def test_a_third_devices_request_changes_nothing(
    relay, conversation, third_device, database, method, path
):
    expected_rows = await database.dump_rows()
    headers = build_auth_headers(await third_device.fetch_auth())
    body = {"publicKey": third_device.public_key, "nickname": None, "proof": CLAIM_PROOF}
    response = await call_route(relay, method, path, headers, conversation, body)
    assert response.status_code == THIRD_DEVICE_STATUSES[method, path]
    assert await database.dump_rows() == expected_rows


@pytest.mark.parametrize("path", [path for method, path in PROTECTED_ROUTES if method == "GET"])
async def test_a_third_device_reads_the_same_as_from_an_empty_relay(
    relay, conversation, third_device, database, path
):
    headers = build_auth_headers(await third_device.fetch_auth())
    response = await call_route(relay, "GET", path, headers, conversation)
    await database.delete_all_rows()
    assert response.content == (await call_route(relay, "GET", path, headers, conversation)).content


@pytest.mark.parametrize("auth", [None, {}, {"deviceId": 1}, ["list"]], ids=repr)
async def test_refuses_a_handshake_without_credentials(relay, auth):
    with pytest.raises(HandshakeRefusedError) as refusal:
        await open_authenticated_websocket(relay.url, auth)
    assert refusal.value.data == {"code": "unauthenticated"}


async def test_refuses_a_handshake_with_an_expired_nonce(relay, initiator, clock):
    auth = await initiator.fetch_auth()
    clock.advance(NONCE_LIFETIME_MS)
    with pytest.raises(HandshakeRefusedError) as refusal:
        await open_authenticated_websocket(relay.url, auth)
    assert refusal.value.data == {"code": "nonce_expired"}


def build_event_payload(event, envelope):
    return {
        "envelope:send": envelope | {"id": create_uuid()},
        "envelope:pull": {"limit": 10},
        "envelope:delete": {"ids": [envelope["id"]]},
    }[event]


@pytest.mark.parametrize("has_expired_nonce", [False, True], ids=["no handshake", "expired nonce"])
@pytest.mark.parametrize("event", EVENT_HANDLERS)
async def test_ignores_an_event_from_an_unauthenticated_socket(
    relay, conversation, joiner, clock, database, event, has_expired_nonce
):
    expected_rows = await database.dump_rows()
    socket = SocketClient(await open_websocket(relay.url))
    if has_expired_nonce:
        auth = await joiner.fetch_auth()
        clock.advance(NONCE_LIFETIME_MS)
        await socket.send_handshake(auth)
    ack = await socket.emit(event, build_event_payload(event, conversation["envelope"]))
    # A later, authenticated round trip shows that the relay has read the event.
    await socket.send_handshake(await joiner.fetch_auth())
    await socket.pull()
    await socket.close()
    assert (await ack, await database.dump_rows()) == (None, expected_rows)


@pytest.mark.parametrize(
    ("event", "expected_ack"),
    [
        ("envelope:send", build_refusal("invalid_envelope")),
        ("envelope:pull", {"accepted": True, "envelopes": [], "hasMore": False}),
        ("envelope:delete", ACCEPTED),
    ],
)
async def test_a_third_devices_event_changes_and_reveals_nothing(
    conversation, third_device, database, event, expected_ack
):
    expected_rows = await database.dump_rows()
    socket = await third_device.connect()
    ack = await socket.call(event, build_event_payload(event, conversation["envelope"]))
    assert (ack, await database.dump_rows()) == (expected_ack, expected_rows)
