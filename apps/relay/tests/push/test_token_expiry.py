import pytest

from mayfly_relay.clock import DAY_MS
from mayfly_relay.pairing.codes import CODE_LIFETIME_MS
from mayfly_relay.retention import RETENTION_MS


@pytest.fixture
def assert_token_expires_after(purge_after, database):
    async def assert_expiry(duration_ms):
        await purge_after(duration_ms - 1)
        assert await database.count_rows("push_tokens") == 1
        await purge_after(1)
        assert await database.count_rows("push_tokens") == 0

    return assert_expiry


async def test_expires_if_the_device_never_pairs(initiator, assert_token_expires_after):
    await initiator.register_push_token("token")
    await assert_token_expires_after(RETENTION_MS)


async def test_stays_while_the_device_is_paired(sender, purge_after, database):
    await sender.register_push_token("token")
    await purge_after(365 * DAY_MS)
    assert await database.count_rows("push_tokens") == 1


@pytest.mark.parametrize(
    "end_pairing",
    [
        pytest.param(lambda device, peer: device.unpair(peer), id="unpairs"),
        pytest.param(lambda device, peer: peer.unpair(device), id="is unpaired"),
        pytest.param(lambda device, peer: peer.wipe(), id="peer wipes"),
    ],
)
async def test_counts_from_the_end_of_the_last_pairing(
    sender, recipient, clock, assert_token_expires_after, end_pairing
):
    await sender.register_push_token("token")
    clock.advance(30 * DAY_MS)
    await end_pairing(sender, recipient)
    await assert_token_expires_after(RETENTION_MS)


async def test_counts_from_the_end_of_a_later_code(initiator, clock, assert_token_expires_after):
    await initiator.register_push_token("token")
    clock.advance(6 * DAY_MS)
    await initiator.create_code()
    await assert_token_expires_after(CODE_LIFETIME_MS + RETENTION_MS)


async def test_counts_from_the_end_of_an_earlier_code(initiator, assert_token_expires_after):
    await initiator.create_code()
    await initiator.register_push_token("token")
    await assert_token_expires_after(CODE_LIFETIME_MS + RETENTION_MS)


async def test_an_unpaired_device_cannot_extend_it(
    initiator, third_device, clock, assert_token_expires_after
):
    await initiator.register_push_token("token")
    clock.advance(DAY_MS)
    await third_device.unpair(initiator)
    await assert_token_expires_after(RETENTION_MS - DAY_MS)
