from mayfly_relay.clock import HOUR_MS, MINUTE_MS
from mayfly_relay.retention import RETENTION_MS


def build_items(count=0, size_bytes=0, first_expires_at=None, last_expires_at=None):
    return {
        "count": count,
        "sizeBytes": size_bytes,
        "firstExpiresAt": first_expires_at,
        "lastExpiresAt": last_expires_at or first_expires_at,
    }


async def test_is_empty_for_a_new_device(third_device):
    assert list((await third_device.get_report()).values()) == [build_items()] * 7


async def test_counts_each_connection_once(sender, third_device):
    await sender.pair_with(third_device)
    assert (await sender.get_report())["connections"] == build_items(count=2)


async def test_reports_an_open_code(initiator, clock):
    await initiator.create_code()
    codes = (await initiator.get_report())["codes"]
    assert (codes["count"], codes["lastExpiresAt"]) == (1, clock.time_ms + 10 * MINUTE_MS)


async def test_reports_an_uncollected_claim_to_its_joiner(initiator, joiner, clock):
    await joiner.claim(await initiator.create_code())
    codes = (await joiner.get_report())["codes"]
    assert (codes["count"], codes["lastExpiresAt"]) == (1, clock.time_ms + RETENTION_MS)


async def test_reports_waiting_envelopes_to_both_parties(sender, recipient, clock):
    first_expires_at = clock.time_ms + RETENTION_MS
    await sender.send_to(recipient, size=100)
    clock.advance(HOUR_MS)
    await sender.send_to(recipient, size=50)
    expected_items = build_items(2, 150, first_expires_at, first_expires_at + HOUR_MS)
    assert (await sender.get_report())["outgoingEnvelopes"] == expected_items
    assert (await recipient.get_report())["incomingEnvelopes"] == expected_items


async def test_reports_media_as_files_to_both_parties(sender, recipient, clock):
    media_id = await sender.create_media(recipient, bytes(100))
    await sender.upload(recipient, media_id, 1, bytes(50))
    expected_items = build_items(1, 150, clock.time_ms + RETENTION_MS)
    assert (await sender.get_report())["outgoingMedia"] == expected_items
    assert (await recipient.get_report())["incomingMedia"] == expected_items


async def test_reports_no_expiry_for_a_paired_devices_push_token(sender):
    await sender.register_push_token("token")
    assert (await sender.get_report())["pushToken"] == build_items(count=1, size_bytes=5)


async def test_reports_the_expiry_of_an_unpaired_devices_push_token(initiator, clock):
    await initiator.register_push_token("token")
    expected_items = build_items(1, 5, clock.time_ms + RETENTION_MS)
    assert (await initiator.get_report())["pushToken"] == expected_items


async def test_deletes_the_callers_expired_data_before_counting(
    sender, recipient, third_device, clock, list_files
):
    await sender.create_code()
    await sender.claim(await third_device.create_code())
    await sender.send_to(recipient)
    await recipient.create_media(sender)
    clock.advance(RETENTION_MS)
    report = await sender.get_report()
    assert report.pop("connections")["count"] == 1
    assert (list(report.values()), list_files()) == ([build_items()] * 6, [])


async def test_leaves_other_devices_expired_data_to_the_purge(
    sender, recipient, third_device, clock, database
):
    await sender.send_to(recipient)
    await sender.create_media(recipient)
    expected_rows = await database.dump_rows()
    clock.advance(RETENTION_MS)
    await third_device.get_report()
    assert await database.dump_rows() == expected_rows
