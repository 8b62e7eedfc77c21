import pytest

from mayfly_relay.middleware import MAX_JSON_BODY_BYTES
from tests.support.devices import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("path", ["/health", "/device", "/missing"])
async def test_responses_are_not_cacheable(relay, path):
    assert (await relay.http.get(path)).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/dev/clock", "/docs", "/openapi.json", "/socket.io/?EIO=4"])
async def test_serves_no_development_route_and_no_polling(relay, path):
    assert get_error(await relay.http.get(path)) == (404, "not_found")


async def test_refuses_an_unsupported_method(relay):
    assert get_error(await relay.http.put("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content", [b"{", b"\xff", b"[" * 20_000], ids=["truncated", "binary", "deep"]
)
async def test_refuses_malformed_json(relay, content):
    response = await relay.http.post("/auth/nonce", content=content, headers=JSON_HEADERS)
    assert get_error(response) == (422, "invalid_request")


async def test_a_validation_error_names_the_field(relay):
    response = await relay.http.post("/auth/nonce", json={})
    assert response.json()["message"] == "body.deviceId: Field required"


async def test_refuses_an_oversized_json_body(relay):
    response = await relay.http.post("/auth/nonce", json={"deviceId": "0" * MAX_JSON_BODY_BYTES})
    assert get_error(response) == (413, "payload_too_large")


async def test_answers_unavailable_while_the_database_is_down(initiator, database):
    async with database.refuse_connections():
        assert get_error(await initiator.post_code()) == (503, "unavailable")


@pytest.mark.relay_settings(requests_per_address_per_minute=1)
async def test_sets_retry_after_beyond_the_request_rate(relay):
    await relay.http.get("/health")
    response = await relay.http.get("/health")
    assert (get_error(response), response.headers["Retry-After"]) == ((429, "rate_limited"), "60")


@pytest.mark.parametrize(
    ("trusted_proxies", "addresses", "expected_status"),
    [
        pytest.param("", ["192.0.2.1", "192.0.2.2"], 429, id="no proxy"),
        pytest.param("192.0.2.9", ["192.0.2.1", "192.0.2.2"], 429, id="untrusted proxy"),
        pytest.param("127.0.0.1", ["192.0.2.1", "192.0.2.2"], 200, id="trusted proxy"),
        pytest.param(
            "127.0.0.1", ["192.0.2.1, 192.0.2.3", "192.0.2.2, 192.0.2.3"], 429, id="forged prefix"
        ),
        pytest.param("127.0.0.1", ["2001:db8::1", "2001:db8::2"], 429, id="same IPv6 /64"),
    ],
)
async def test_distinguishes_clients_only_by_a_trusted_forwarded_address(
    start_relay, trusted_proxies, addresses, expected_status
):
    relay = await start_relay(trusted_proxies=trusted_proxies, requests_per_address_per_minute=1)
    for address in addresses:
        response = await relay.http.get("/health", headers={"X-Forwarded-For": address})
    assert response.status_code == expected_status


async def test_a_response_without_a_body_has_no_content_type(initiator):
    response = await initiator.wipe()
    assert (response.status_code, response.headers.get("Content-Type")) == (204, None)
