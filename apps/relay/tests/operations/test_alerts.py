import asyncio
import email

import pytest
from aiosmtpd.smtp import SMTP

from mayfly_relay.clock import HOUR_MS


class FakeMailbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.reply.startswith("250"):
            self.messages.append(email.message_from_bytes(envelope.content))
        return self.reply

    def get_subjects(self):
        return [message["Subject"] for message in self.messages]


@pytest.fixture
async def mailbox():
    mailbox = FakeMailbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost"), "127.0.0.1", 0
    )
    mailbox.port = server.sockets[0].getsockname()[1]
    yield mailbox
    server.close()


@pytest.fixture
def start_maintenance(start_relay, mailbox):
    async def start(storage_alert_percent, smtp_security="none"):
        relay = await start_relay(
            smtp_host="127.0.0.1",
            smtp_port=mailbox.port,
            smtp_security=smtp_security,
            alert_sender="relay@example.com",
            alert_recipient="operator@example.com",
            storage_alert_percent=storage_alert_percent,
        )
        return relay.services.maintenance

    return start


async def test_sends_nothing_without_a_failure(start_maintenance, mailbox):
    await (await start_maintenance(storage_alert_percent=100)).run_job()
    assert mailbox.messages == []


async def test_mails_the_operator_when_storage_is_nearly_full(start_maintenance, mailbox):
    await (await start_maintenance(storage_alert_percent=0)).run_job()
    [message] = mailbox.messages
    assert message["To"] == "operator@example.com"
    assert message["Subject"] == "Mayfly relay: storage is nearly full"


async def test_mails_the_operator_when_the_purge_fails(
    start_maintenance, mailbox, fragment_directory
):
    maintenance = await start_maintenance(storage_alert_percent=100)
    fragment_directory.rmdir()
    await maintenance.run_job()
    assert mailbox.get_subjects() == ["Mayfly relay: the purge failed"]


@pytest.mark.parametrize(("interval_ms", "expected_count"), [(HOUR_MS - 1, 1), (HOUR_MS, 2)])
async def test_repeats_an_alert_at_most_hourly(
    start_maintenance, mailbox, clock, interval_ms, expected_count
):
    maintenance = await start_maintenance(storage_alert_percent=0)
    await maintenance.run_job()
    clock.advance(interval_ms)
    await maintenance.run_job()
    assert len(mailbox.messages) == expected_count


async def test_retries_a_refused_alert_at_the_next_run(start_maintenance, mailbox):
    maintenance = await start_maintenance(storage_alert_percent=0)
    mailbox.reply = "451 Try again later"
    await maintenance.run_job()
    mailbox.reply = "250 OK"
    await maintenance.run_job()
    assert len(mailbox.messages) == 1


async def test_mails_the_operator_when_envelopes_near_their_total_limit(start_relay, mailbox):
    relay = await start_relay(
        smtp_host="127.0.0.1",
        smtp_port=mailbox.port,
        smtp_security="none",
        alert_sender="relay@example.com",
        alert_recipient="operator@example.com",
        max_total_envelope_bytes=1_000_000,
        storage_alert_percent=5,
    )
    sender, recipient = await relay.create_pair()
    await sender.send_to(recipient, size=50_000)
    await relay.services.total_size.measure_table()
    assert mailbox.get_subjects() == ["Mayfly relay: envelope storage is nearly full"]


async def test_does_not_fall_back_to_plaintext(start_maintenance, mailbox):
    await (await start_maintenance(storage_alert_percent=0, smtp_security="starttls")).run_job()
    assert mailbox.messages == []
