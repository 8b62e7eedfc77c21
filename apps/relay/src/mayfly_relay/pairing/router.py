from typing import Annotated

from fastapi import APIRouter, Path

from mayfly_relay.dependencies import Caller, ClientAddress, CurrentRelay
from mayfly_relay.errors import BODY_ERRORS, ErrorCode, describe_authenticated_errors
from mayfly_relay.pairing.schemas import (
    ClaimRequest,
    ClaimResponse,
    Code,
    CodeOrLookupId,
    CodeStatus,
    CreateCodeRequest,
    CreateCodeResponse,
    CreateInvitationRequest,
    CreateInvitationResponse,
    InvitationClaimRequest,
    LookupId,
    PairingList,
)
from mayfly_relay.schemas import DeviceId

router = APIRouter(tags=["pairing"])

CLAIM_ERRORS = describe_authenticated_errors(
    ErrorCode.OWN_CODE,
    ErrorCode.ALREADY_PAIRED,
    ErrorCode.CODE_NOT_FOUND,
    ErrorCode.CODE_ALREADY_USED,
    *BODY_ERRORS,
)


@router.post(
    "/codes",
    status_code=201,
    responses=describe_authenticated_errors(ErrorCode.TOO_MANY_CODES, *BODY_ERRORS),
)
async def create_code(
    body: CreateCodeRequest, caller: Caller, address: ClientAddress, relay: CurrentRelay
) -> CreateCodeResponse:
    """Create a single-use code that expires after 10 minutes."""
    return await relay.codes.create_code(caller, address, body)


@router.post("/codes/{code}/claim", responses=CLAIM_ERRORS)
async def claim_code(
    code: Code, body: ClaimRequest, caller: Caller, address: ClientAddress, relay: CurrentRelay
) -> ClaimResponse:
    """Pair the caller with the code's initiator. The same joiner may repeat the call."""
    return await relay.pairings.claim_code(caller, address, code, body)


@router.post(
    "/invitations",
    status_code=201,
    responses=describe_authenticated_errors(
        ErrorCode.CODE_ALREADY_USED, ErrorCode.TOO_MANY_CODES, *BODY_ERRORS
    ),
)
async def create_invitation(
    body: CreateInvitationRequest, caller: Caller, address: ClientAddress, relay: CurrentRelay
) -> CreateInvitationResponse:
    """Create an invitation. It is read, cancelled and collected as `/codes/{lookupId}`."""
    return await relay.codes.create_invitation(caller, address, body)


@router.post("/invitations/{lookupId}/claim", responses=CLAIM_ERRORS)
async def claim_invitation(
    lookup_id: Annotated[LookupId, Path(alias="lookupId")],
    body: InvitationClaimRequest,
    caller: Caller,
    address: ClientAddress,
    relay: CurrentRelay,
) -> ClaimResponse:
    """Pair the caller with the invitation's initiator. The same joiner may repeat the call."""
    return await relay.pairings.claim_invitation(caller, address, lookup_id, body)


@router.get(
    "/codes/{code}/claim", responses=describe_authenticated_errors(ErrorCode.CODE_NOT_FOUND)
)
async def get_claim(code: CodeOrLookupId, caller: Caller, relay: CurrentRelay) -> ClaimResponse:
    """Joiner only. The response to the caller's claim, if the relay recorded one."""
    return await relay.pairings.get_claim(caller.device_id, code)


@router.post(
    "/codes/{code}/confirm",
    status_code=204,
    responses=describe_authenticated_errors(ErrorCode.CODE_NOT_FOUND),
)
async def confirm_claim(code: Code, caller: Caller, relay: CurrentRelay) -> None:
    """Joiner only. Confirm that the initiator is stored, which erases the initiator's nickname."""
    await relay.pairings.confirm_claim(caller.device_id, code)


@router.get("/codes/{code}", responses=describe_authenticated_errors(ErrorCode.CODE_NOT_FOUND))
async def get_code(code: CodeOrLookupId, caller: Caller, relay: CurrentRelay) -> CodeStatus:
    """Initiator only. After `expired` or `code_not_found`, the code cannot be claimed."""
    return await relay.codes.get_status(caller.device_id, code)


@router.delete(
    "/codes/{code}",
    status_code=204,
    responses=describe_authenticated_errors(ErrorCode.CODE_NOT_FOUND, ErrorCode.CODE_ALREADY_USED),
)
async def cancel_code(code: CodeOrLookupId, caller: Caller, relay: CurrentRelay) -> None:
    """Initiator only. Cancel a code that has not been claimed."""
    await relay.codes.cancel_code(caller.device_id, code)


@router.post(
    "/codes/{code}/collect",
    status_code=204,
    responses=describe_authenticated_errors(ErrorCode.CODE_NOT_FOUND, ErrorCode.CODE_NOT_CLAIMED),
)
async def collect_claim(code: CodeOrLookupId, caller: Caller, relay: CurrentRelay) -> None:
    """Initiator only. Confirm that the joiner is stored.

    This makes the pairing permanent and erases the joiner's nickname.
    """
    await relay.codes.collect_claim(caller.device_id, code)


@router.get("/pairings", responses=describe_authenticated_errors())
async def list_pairings(caller: Caller, relay: CurrentRelay) -> PairingList:
    """The devices that the caller is paired with."""
    return await relay.pairings.list_pairings(caller.device_id)


@router.delete("/pairings/{deviceId}", status_code=204, responses=describe_authenticated_errors())
async def delete_pairing(
    peer_id: Annotated[DeviceId, Path(alias="deviceId")], caller: Caller, relay: CurrentRelay
) -> None:
    """Delete the pairing, its media and the peer's envelopes to the caller. Idempotent."""
    await relay.pairings.delete_pairing(caller.device_id, peer_id)
