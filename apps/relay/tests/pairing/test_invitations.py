import asyncio

import pytest

from mayfly_relay.clock import DAY_MS
from mayfly_relay.retention import RETENTION_MS
from tests.support.devices import CLAIM_PROOF, PREKEY_BUNDLE, get_error


@pytest.fixture
async def lookup_id(initiator):
    return await initiator.create_invitation()


async def test_a_claim_returns_the_initiators_keys(initiator, joiner, lookup_id):
    peer = (await joiner.claim_invitation(lookup_id)).json()
    assert (peer["deviceId"], peer["prekeyBundle"]) == (initiator.id, PREKEY_BUNDLE)


async def test_the_initiator_reads_the_joiner_and_its_proof(initiator, joiner, lookup_id):
    await joiner.claim_invitation(lookup_id)
    status = (await initiator.request("GET", f"/codes/{lookup_id}")).json()
    assert (status["joiner"]["deviceId"], status["proof"]) == (joiner.id, CLAIM_PROOF)


async def test_a_claim_is_announced(initiator, joiner, lookup_id):
    socket = await initiator.connect()
    await joiner.claim_invitation(lookup_id)
    assert await socket.wait_for_payloads("code:claimed") == [{"code": lookup_id}]


async def test_pairs_one_of_two_simultaneous_joiners(joiner, third_device, lookup_id):
    responses = await asyncio.gather(
        joiner.claim_invitation(lookup_id), third_device.claim_invitation(lookup_id)
    )
    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("lifetime_days", [1, 7])
@pytest.mark.parametrize(("remaining_ms", "expected_status"), [(1, 200), (0, 404)])
async def test_expires_after_its_lifetime(
    initiator, joiner, clock, lifetime_days, remaining_ms, expected_status
):
    lookup_id = await initiator.create_invitation(lifetime_days)
    clock.advance(lifetime_days * DAY_MS - remaining_ms)
    assert (await joiner.claim_invitation(lookup_id)).status_code == expected_status


@pytest.mark.parametrize("options", [{"lifetime_days": 8}, {"lookup_id": "ZZZZZZZZ"}], ids=repr)
async def test_refuses_a_malformed_invitation(initiator, options):
    assert get_error(await initiator.post_invitation(**options)) == (422, "invalid_request")


async def test_refuses_a_lookup_id_that_is_in_use(third_device, lookup_id):
    assert get_error(await third_device.post_invitation(lookup_id)) == (409, "code_already_used")


async def test_cannot_be_claimed_with_a_nickname(joiner, lookup_id):
    assert get_error(await joiner.claim(lookup_id, "Wren")) == (422, "invalid_request")


async def test_can_be_revoked(initiator, joiner, lookup_id):
    await initiator.request("DELETE", f"/codes/{lookup_id}")
    assert get_error(await joiner.claim_invitation(lookup_id)) == (404, "code_not_found")


async def test_is_purged_at_its_expiry(lookup_id, purge_after, database):
    await purge_after(7 * DAY_MS)
    assert await database.count_rows("codes") == 0


async def test_a_late_claim_is_kept_for_the_whole_retention_period(
    initiator, joiner, lookup_id, purge_after
):
    await purge_after(6 * DAY_MS)
    await joiner.claim_invitation(lookup_id)
    await purge_after(RETENTION_MS - 1)
    assert (await initiator.request("POST", f"/codes/{lookup_id}/collect")).status_code == 204


async def test_a_late_claims_envelope_is_kept_for_the_whole_retention_period(
    initiator, joiner, lookup_id, purge_after
):
    await purge_after(6 * DAY_MS)
    await joiner.claim_invitation(lookup_id)
    envelope = await joiner.send_to(initiator)
    await purge_after(RETENTION_MS - 1)
    assert await initiator.pull() == [envelope]


async def test_is_reported_with_the_codes(initiator, lookup_id, clock):
    codes = (await initiator.get_report())["codes"]
    assert (codes["count"], codes["lastExpiresAt"]) == (1, clock.time_ms + 7 * DAY_MS)


async def test_its_expiry_hides_the_exact_time_of_its_creation(initiator, clock):
    expected_expiry = clock.time_ms + 7 * DAY_MS
    clock.advance(1234)
    assert (await initiator.post_invitation()).json() == {"expiresAt": expected_expiry}


async def test_is_deleted_by_a_wipe(initiator, lookup_id, database):
    await initiator.wipe()
    assert await database.count_rows("codes") == 0


async def test_keeps_the_push_token(initiator, clock):
    await initiator.register_push_token("token")
    await initiator.create_invitation()
    token = (await initiator.get_report())["pushToken"]
    assert token["lastExpiresAt"] == clock.time_ms + 7 * DAY_MS + RETENTION_MS


@pytest.mark.relay_settings(max_open_invitations=1)
async def test_limits_open_invitations(initiator, lookup_id):
    assert get_error(await initiator.post_invitation()) == (429, "too_many_codes")


@pytest.mark.relay_settings(max_open_codes=1)
async def test_does_not_count_as_an_open_code(initiator, lookup_id):
    assert (await initiator.post_code()).status_code == 201


@pytest.mark.relay_settings(invitations_per_address_per_hour=1)
async def test_limits_invitations_per_address(third_device, lookup_id):
    assert get_error(await third_device.post_invitation()) == (429, "rate_limited")


class TestJoinerUnpairsBeforeCollection:
    @pytest.fixture(autouse=True)
    async def send_and_unpair(self, initiator, joiner, lookup_id):
        await joiner.claim_invitation(lookup_id)
        await joiner.send_to(initiator)
        await joiner.unpair(initiator)

    async def test_the_initiator_still_reads_the_claim(self, initiator, joiner, lookup_id):
        status = (await initiator.request("GET", f"/codes/{lookup_id}")).json()
        assert status["joiner"]["deviceId"] == joiner.id

    async def test_a_repeated_unpair_keeps_the_claim(self, initiator, joiner, database):
        await joiner.unpair(initiator)
        assert await database.count_rows("codes") == 1

    @pytest.mark.parametrize(("keeps_envelopes", "expected_count"), [(True, 1), (False, 0)])
    async def test_a_wipe_keeps_the_claim_only_with_the_envelopes(
        self, joiner, database, keeps_envelopes, expected_count
    ):
        await joiner.wipe(json={"keepSentEnvelopes": keeps_envelopes})
        assert await database.count_rows("codes") == expected_count

    async def test_the_joiner_cannot_claim_again(self, joiner, lookup_id):
        assert get_error(await joiner.claim_invitation(lookup_id)) == (409, "code_already_used")

    async def test_the_joiner_cannot_read_the_claim(self, joiner, lookup_id):
        response = await joiner.request("GET", f"/codes/{lookup_id}/claim")
        assert get_error(response) == (404, "code_not_found")

    async def test_the_claim_is_purged(self, purge_after, database):
        await purge_after(RETENTION_MS)
        assert await database.count_rows("codes") == 0

    async def test_the_purge_leaves_a_later_pairing(self, initiator, joiner, purge_after):
        await initiator.pair_with(joiner)
        await purge_after(RETENTION_MS)
        assert await initiator.list_peers() == [joiner.id]


async def test_a_claim_without_envelopes_is_deleted_with_its_pairing(
    initiator, joiner, lookup_id, database
):
    await joiner.claim_invitation(lookup_id)
    await joiner.unpair(initiator)
    assert await database.count_rows("codes") == 0
