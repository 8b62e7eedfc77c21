import asyncio
import subprocess

import pytest

from dev.databases import replace_database_name
from dev.processes import RELAY_COMMAND, find_free_port
from tests.support.partial_upload import start_upload
from tests.support.waiting import wait_until


def get_failure_line(relay_process):
    result = subprocess.run(
        RELAY_COMMAND, env=relay_process.build_environment(), capture_output=True, text=True
    )
    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    return line


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("relay_secret", "", "invalid setting RELAY_SECRET: Field required"),
        ("fragment_directory", "/dev/null/fragments", "cannot write to FRAGMENT_DIRECTORY"),
        ("database_url", "postgresql://127.0.0.1:{port}/mayfly", "cannot migrate the database"),
    ],
)
def test_refuses_to_start_and_names_the_setting(relay_process, name, value, expected_message):
    relay_process.settings[name] = value.format(port=find_free_port())
    assert get_failure_line(relay_process).startswith(expected_message)


def test_names_a_missing_database(relay_process, database):
    relay_process.settings["database_url"] = replace_database_name(database.url, "mayfly_missing")
    assert get_failure_line(relay_process).endswith('database "mayfly_missing" does not exist')


@pytest.mark.parametrize(("name", "value"), [("connect_timeout", "5"), ("sslmode", "always")])
def test_names_an_unusable_url_parameter(relay_process, database, name, value):
    separator = "&" if "?" in database.url else "?"
    relay_process.settings["database_url"] = f"{database.url}{separator}{name}={value}"
    assert name in get_failure_line(relay_process)


@pytest.mark.parametrize(
    "url", ["postgresql://mayfly:hunter/2@127.0.0.1/mayfly", "postgresql://127.0.0.1:hunter/mayfly"]
)
def test_does_not_quote_a_malformed_url(relay_process, url):
    relay_process.settings["database_url"] = url
    line = get_failure_line(relay_process)
    assert "DATABASE_URL" in line
    assert "hunter" not in line


async def test_serves_with_several_workers(relay_process, start_process):
    relay = await start_process(workers=2)
    await wait_until(lambda: relay_process.log_path.read_text().count("listening") == 2)
    sender, recipient = await relay.create_pair()
    sockets = [await recipient.connect() for _ in range(6)]
    envelope = await sender.send_to(recipient)
    for socket in sockets:
        assert await socket.wait_for_payloads("envelope:new") == [envelope]


async def test_finishes_an_upload_during_a_graceful_shutdown(relay_process, start_process):
    relay = await start_process()
    sender, recipient = await relay.create_pair()
    socket = await recipient.connect()
    async with start_upload(sender, recipient) as upload:
        relay_process.process.terminate()
        await wait_until(lambda: socket.is_closed)
        assert await upload.finish() == 204


async def test_logs_hold_no_address_id_code_or_ciphertext(relay_process, start_process, database):
    relay = await start_process(trusted_proxies="127.0.0.1", log_level="DEBUG")
    relay.http.headers["X-Forwarded-For"] = "192.0.2.77"
    sender, recipient = await relay.create_pair()
    code = await sender.create_code("Kite")
    media_id = await sender.create_media(recipient)
    envelope = sender.build_envelope(recipient)
    socket = await sender.connect()
    await socket.websocket.send(f"42{envelope['ciphertext']}")
    # PostgreSQL quotes the offending row in these errors.
    async with database.refuse_inserts("envelopes", "codes"):
        await socket.send(envelope)
        await sender.post_code("Kite")
    await sender.request("GET", f"/codes/{code}")
    await asyncio.to_thread(relay_process.stop)

    log = relay_process.log_path.read_text()
    assert all(text in log for text in ("get_code 200", "SQLSTATE 23514"))
    sensitive_values = [
        *("127.0.0.1", "192.0.2.77", "Kite", code, sender.id[:16], recipient.id[:16]),
        *(media_id, envelope["id"], envelope["ciphertext"]),
    ]
    assert [value for value in sensitive_values if value in log] == []
