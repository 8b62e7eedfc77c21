from fastapi import APIRouter

from mayfly_relay.dependencies import Caller, CurrentRelay, PurgeCaller
from mayfly_relay.devices.schemas import DeviceReport
from mayfly_relay.errors import describe_authenticated_errors

router = APIRouter(tags=["device"])


@router.get("/device", responses=describe_authenticated_errors())
async def get_device(caller: Caller, relay: CurrentRelay) -> DeviceReport:
    """Report the counts, sizes and expiry times of all that the relay holds for the caller."""
    return await relay.devices.get_report(caller.device_id)


@router.delete(
    "/device",
    status_code=204,
    responses=describe_authenticated_errors(),
    openapi_extra={
        "security": [
            {"X-Device-Id": [], "X-Signing-Key": [], "X-Nonce": [], "X-Signature": []},
            {"X-Device-Id": [], "X-Signing-Key": [], "X-Purge-Signature": []},
        ]
    },
)
async def wipe_device(caller: PurgeCaller, relay: CurrentRelay) -> None:
    """Delete all that the relay holds for the caller and close its sockets. Idempotent."""
    await relay.devices.wipe_device(caller.device_id)
