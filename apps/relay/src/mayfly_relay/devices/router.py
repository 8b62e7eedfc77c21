from fastapi import APIRouter

from mayfly_relay.dependencies import Caller, CurrentRelay, PurgeCaller
from mayfly_relay.devices.schemas import DeviceReport, WipeRequest
from mayfly_relay.errors import BODY_ERRORS, describe_authenticated_errors

router = APIRouter(tags=["device"])


@router.get("/device", responses=describe_authenticated_errors())
async def get_device(caller: Caller, relay: CurrentRelay) -> DeviceReport:
    """Delete the caller's expired data, and report the counts, sizes and expiry of the rest."""
    return await relay.devices.get_report(caller.device_id)


@router.delete(
    "/device",
    status_code=204,
    responses=describe_authenticated_errors(*BODY_ERRORS),
    openapi_extra={
        "security": [
            {"X-Device-Id": [], "X-Signing-Key": [], "X-Nonce": [], "X-Signature": []},
            {"X-Device-Id": [], "X-Signing-Key": [], "X-Purge-Signature": []},
        ]
    },
)
async def wipe_device(
    caller: PurgeCaller, relay: CurrentRelay, body: WipeRequest | None = None
) -> None:
    """Delete all that the relay holds for the caller and close its sockets. Idempotent.

    After a 503, part of the data may remain, and the caller repeats the request.
    """
    await relay.devices.wipe_device(caller.device_id, body or WipeRequest())
