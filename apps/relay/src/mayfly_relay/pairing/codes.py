"""The initiator's side of pairing."""

import math
import secrets
from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from mayfly_relay.auth.service import Device
from mayfly_relay.clock import DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, Clock
from mayfly_relay.database import Database, lock_devices
from mayfly_relay.devices.recent_wipes import RecentWipes
from mayfly_relay.errors import ErrorCode, RelayError
from mayfly_relay.pairing import repository
from mayfly_relay.pairing.models import CodeRow
from mayfly_relay.pairing.schemas import (
    CODE_ALPHABET,
    CODE_LENGTH,
    CodeStatus,
    CreateCodeRequest,
    CreateCodeResponse,
    CreateInvitationRequest,
    CreateInvitationResponse,
    Peer,
)
from mayfly_relay.push import repository as push_repository
from mayfly_relay.rate_limits import RateLimiter
from mayfly_relay.retention import compute_expiry
from mayfly_relay.settings import Settings

CODE_LIFETIME_MS = 10 * MINUTE_MS


class CodeNotFoundError(RelayError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.CODE_NOT_FOUND, "the code does not exist or has expired")


class CodeAlreadyUsedError(RelayError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.CODE_ALREADY_USED, "the code has already been claimed")


async def generate_unused_code(session: AsyncSession) -> str:
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
        if await repository.get_code(session, code) is None:
            return code


def check_open_limit(expiry_times: Sequence[int], setting_name: str, limit: int, now: int) -> None:
    if len(expiry_times) >= limit:
        raise RelayError(
            ErrorCode.TOO_MANY_CODES,
            f"one more would exceed {setting_name}={limit}",
            retry_after_seconds=math.ceil((min(expiry_times) - now) / SECOND_MS),
        )


async def add_code(
    session: AsyncSession,
    initiator: Device,
    *,
    code: str,
    nickname: str | None,
    prekey_bundle: str,
    expires_at: int,
) -> None:
    session.add(
        CodeRow(
            code=code,
            initiator_id=initiator.device_id,
            initiator_public_key=initiator.public_key,
            initiator_signing_key=initiator.signing_key,
            initiator_nickname=nickname,
            prekey_bundle=prekey_bundle,
            expires_at=expires_at,
            purge_at=expires_at,
        )
    )
    await push_repository.extend_tokens(session, [initiator.device_id], expires_at)


class CodeService:
    def __init__(
        self, settings: Settings, clock: Clock, database: Database, recent_wipes: RecentWipes
    ) -> None:
        self._clock = clock
        self._database = database
        self._recent_wipes = recent_wipes
        self._max_open_codes = settings.max_open_codes
        self._max_open_invitations = settings.max_open_invitations
        self._code_rate = RateLimiter(
            "CODES_PER_ADDRESS_PER_HOUR", settings.codes_per_address_per_hour, HOUR_MS, clock
        )
        self._invitation_rate = RateLimiter(
            "INVITATIONS_PER_ADDRESS_PER_HOUR",
            settings.invitations_per_address_per_hour,
            HOUR_MS,
            clock,
        )

    async def create_code(
        self, initiator: Device, address: str, request: CreateCodeRequest
    ) -> CreateCodeResponse:
        self._code_rate.consume(address)
        async with self._database.begin() as session:
            await lock_devices(session, initiator.device_id)
            self._recent_wipes.refuse_if_wiped(initiator.device_id)
            now = self._clock.get_time_ms()
            expiry_times = await repository.get_open_code_expiry_times(
                session, initiator.device_id, now, ~repository.IS_INVITATION
            )
            check_open_limit(expiry_times, "MAX_OPEN_CODES", self._max_open_codes, now)
            code = await generate_unused_code(session)
            expires_at = now + CODE_LIFETIME_MS
            await add_code(
                session,
                initiator,
                code=code,
                nickname=request.nickname,
                prekey_bundle=request.prekey_bundle,
                expires_at=expires_at,
            )
        return CreateCodeResponse(code=code, expires_at=expires_at)

    async def create_invitation(
        self, initiator: Device, address: str, request: CreateInvitationRequest
    ) -> CreateInvitationResponse:
        self._invitation_rate.consume(address)
        async with self._database.begin() as session:
            # The second lock orders two devices that post the same lookup ID.
            await lock_devices(session, initiator.device_id, request.lookup_id)
            self._recent_wipes.refuse_if_wiped(initiator.device_id)
            if await repository.get_code(session, request.lookup_id) is not None:
                raise RelayError(ErrorCode.CODE_ALREADY_USED, "lookupId is in use")
            now = self._clock.get_time_ms()
            expiry_times = await repository.get_open_code_expiry_times(
                session, initiator.device_id, now, repository.IS_INVITATION
            )
            check_open_limit(expiry_times, "MAX_OPEN_INVITATIONS", self._max_open_invitations, now)
            expires_at = compute_expiry(now, request.lifetime_days * DAY_MS)
            await add_code(
                session,
                initiator,
                code=request.lookup_id,
                nickname=None,
                prekey_bundle=request.prekey_bundle,
                expires_at=expires_at,
            )
        return CreateInvitationResponse(expires_at=expires_at)

    async def get_status(self, initiator_id: str, code: str) -> CodeStatus:
        async with self._database.begin() as session:
            row = await self._lock_own_code(session, initiator_id, code)
            if row.joiner_id and row.joiner_public_key and row.joiner_signing_key:
                joiner = Peer(
                    device_id=row.joiner_id,
                    public_key=row.joiner_public_key,
                    signing_key=row.joiner_signing_key,
                    nickname=row.joiner_nickname,
                )
                return CodeStatus(
                    state="claimed",
                    expires_at=row.expires_at,
                    joiner=joiner,
                    proof=row.joiner_proof,
                )
            if row.expires_at > self._clock.get_time_ms():
                return CodeStatus(state="open", expires_at=row.expires_at, joiner=None, proof=None)
            # The initiator now erases its prekeys, so a host with a slower clock must not be
            # able to accept a claim.
            await session.delete(row)
            return CodeStatus(state="expired", expires_at=row.expires_at, joiner=None, proof=None)

    async def cancel_code(self, initiator_id: str, code: str) -> None:
        async with self._database.begin() as session:
            row = await self._lock_own_code(session, initiator_id, code)
            if row.joiner_id is not None:
                raise CodeAlreadyUsedError
            await session.delete(row)

    async def collect_claim(self, initiator_id: str, code: str) -> None:
        async with self._database.begin() as session:
            row = await self._lock_own_code(session, initiator_id, code)
            if row.joiner_id is None:
                raise RelayError(ErrorCode.CODE_NOT_CLAIMED, "the code has no claim to collect")
            row.is_collected = True
            row.joiner_nickname = None
            row.purge_at = row.expires_at

    async def _lock_own_code(self, session: AsyncSession, initiator_id: str, code: str) -> CodeRow:
        await lock_devices(session, initiator_id)
        row = await repository.lock_code(session, code)
        if row is None or row.initiator_id != initiator_id:
            raise CodeNotFoundError
        if row.joiner_id is not None and row.purge_at <= self._clock.get_time_ms():
            raise CodeNotFoundError
        return row
