"""Creating a pairing by claiming a code or an invitation, and ending it."""

from sqlalchemy.ext.asyncio import AsyncSession

from mayfly_relay.auth.service import Device
from mayfly_relay.clock import HOUR_MS, MINUTE_MS, Clock
from mayfly_relay.database import Database, lock_devices
from mayfly_relay.devices.recent_wipes import RecentWipes
from mayfly_relay.errors import ErrorCode, RelayError
from mayfly_relay.notifications import Channel, notify
from mayfly_relay.pairing import repository
from mayfly_relay.pairing.codes import CodeAlreadyUsedError, CodeNotFoundError
from mayfly_relay.pairing.models import CodeRow
from mayfly_relay.pairing.schemas import (
    ClaimRequest,
    ClaimResponse,
    InvitationClaimRequest,
    PairingList,
)
from mayfly_relay.push import repository as push_repository
from mayfly_relay.rate_limits import RateLimiter
from mayfly_relay.retention import RETENTION_MS
from mayfly_relay.retention.deletion import ChunkedDeleter
from mayfly_relay.settings import Settings


async def end_pairing(session: AsyncSession, device_id: str, peer_id: str, now: int) -> None:
    """After the commit, the caller deletes the pairing's envelopes and media."""
    unpaired_ids = await repository.delete_pairing(session, device_id, peer_id)
    await push_repository.extend_tokens(session, unpaired_ids, now)


async def is_active_claim(session: AsyncSession, row: CodeRow, joiner_id: str) -> bool:
    """Return whether `joiner_id` claimed `row`, and the pairing has not ended since."""
    return row.joiner_id == joiner_id and await repository.is_paired(
        session, joiner_id, row.initiator_id
    )


def build_claim_response(row: CodeRow) -> ClaimResponse:
    return ClaimResponse(
        device_id=row.initiator_id,
        public_key=row.initiator_public_key,
        signing_key=row.initiator_signing_key,
        nickname=row.initiator_nickname,
        prekey_bundle=row.prekey_bundle,
    )


class PairingService:
    def __init__(
        self,
        settings: Settings,
        clock: Clock,
        database: Database,
        deleter: ChunkedDeleter,
        recent_wipes: RecentWipes,
    ) -> None:
        self._clock = clock
        self._database = database
        self._deleter = deleter
        self._recent_wipes = recent_wipes
        self._device_failure_rate = RateLimiter(
            "FAILED_CLAIMS_PER_DEVICE_PER_MINUTE",
            settings.failed_claims_per_device_per_minute,
            MINUTE_MS,
            clock,
        )
        self._address_failure_rate = RateLimiter(
            "FAILED_CLAIMS_PER_ADDRESS_PER_MINUTE",
            settings.failed_claims_per_address_per_minute,
            MINUTE_MS,
            clock,
        )
        self._address_pairing_rate = RateLimiter(
            "PAIRINGS_PER_ADDRESS_PER_HOUR", settings.pairings_per_address_per_hour, HOUR_MS, clock
        )

    async def claim_code(
        self, joiner: Device, address: str, code: str, request: ClaimRequest
    ) -> ClaimResponse:
        if request.public_key != joiner.public_key:
            raise RelayError(
                ErrorCode.INVALID_REQUEST, "publicKey does not hash to the caller's deviceId"
            )
        return await self._claim_and_pair(joiner, address, code, nickname=request.nickname)

    async def claim_invitation(
        self, joiner: Device, address: str, lookup_id: str, request: InvitationClaimRequest
    ) -> ClaimResponse:
        return await self._claim_and_pair(joiner, address, lookup_id, proof=request.proof)

    async def get_claim(self, joiner_id: str, code: str) -> ClaimResponse:
        async with self._database.begin() as session:
            row = await repository.lock_code(session, code)
            if row is None or not await is_active_claim(session, row, joiner_id):
                raise CodeNotFoundError
        if row.purge_at <= self._clock.get_time_ms():
            raise CodeNotFoundError
        return build_claim_response(row)

    async def confirm_claim(self, joiner_id: str, code: str) -> None:
        async with self._database.begin() as session:
            row = await repository.lock_code(session, code)
            if row is None or row.joiner_id != joiner_id:
                raise CodeNotFoundError
            row.initiator_nickname = None

    async def list_pairings(self, device_id: str) -> PairingList:
        async with self._database.begin() as session:
            return PairingList(peer_ids=list(await repository.get_peer_ids(session, device_id)))

    async def delete_pairing(self, device_id: str, peer_id: str) -> None:
        async with self._database.begin() as session:
            await lock_devices(session, device_id, peer_id)
            await end_pairing(session, device_id, peer_id, self._clock.get_time_ms())
        await self._deleter.delete_unpaired_data(device_id, peer_id)

    async def _claim_and_pair(
        self,
        joiner: Device,
        address: str,
        code: str,
        *,
        nickname: str | None = None,
        proof: str | None = None,
    ) -> ClaimResponse:
        with (
            self._device_failure_rate.count_failure(joiner.device_id),
            self._address_failure_rate.count_failure(address),
        ):
            async with self._database.begin() as session:
                row = await self._lock_code_for_claim(session, joiner.device_id, code)
                if not await is_active_claim(session, row, joiner.device_id):
                    await self._check_claim(session, row, joiner.device_id)
                    self._address_pairing_rate.consume(address)
                    row.joiner_nickname = nickname
                    row.joiner_proof = proof
                    await self._record_claim(session, row, joiner)
        return build_claim_response(row)

    async def _lock_code_for_claim(
        self, session: AsyncSession, joiner_id: str, code: str
    ) -> CodeRow:
        row = await repository.get_code(session, code)
        if row is not None:
            await lock_devices(session, row.initiator_id, joiner_id)
            # Another claim, a cancellation or a wipe may have held the lock.
            row = await repository.lock_code(session, code)
        if row is None:
            raise CodeNotFoundError
        deadline = row.purge_at if row.joiner_id == joiner_id else row.expires_at
        if deadline <= self._clock.get_time_ms():
            raise CodeNotFoundError
        return row

    async def _check_claim(self, session: AsyncSession, row: CodeRow, joiner_id: str) -> None:
        self._recent_wipes.refuse_if_wiped(joiner_id)
        if row.initiator_id == joiner_id:
            raise RelayError(ErrorCode.OWN_CODE, "the caller created this code")
        if row.joiner_id is not None:
            raise CodeAlreadyUsedError
        if await repository.is_paired(session, joiner_id, row.initiator_id):
            raise RelayError(
                ErrorCode.ALREADY_PAIRED,
                "the caller is already paired with the code's initiator",
                device_id=row.initiator_id,
            )

    async def _record_claim(self, session: AsyncSession, row: CodeRow, joiner: Device) -> None:
        # The purge of a claim that outlived an earlier pairing would end this one.
        await repository.delete_pair_codes(session, joiner.device_id, row.initiator_id)
        row.joiner_id = joiner.device_id
        row.joiner_public_key = joiner.public_key
        row.joiner_signing_key = joiner.signing_key
        row.purge_at = self._clock.get_time_ms() + RETENTION_MS
        repository.add_pairing(session, joiner.device_id, row.initiator_id)
        await notify(session, Channel.CODE_CLAIMED, row.initiator_id, row.code)
