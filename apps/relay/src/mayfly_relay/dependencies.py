"""The FastAPI dependencies that the routers share."""

from typing import Annotated

from fastapi import Depends, Request

from mayfly_relay.auth.service import Device
from mayfly_relay.rate_limits import get_address_key
from mayfly_relay.relay import Relay


async def get_relay(request: Request) -> Relay:
    relay: Relay = request.app.state.relay
    return relay


CurrentRelay = Annotated[Relay, Depends(get_relay)]


async def get_client_address(request: Request) -> str:
    return get_address_key(request.scope)


ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_caller(request: Request, address: ClientAddress, relay: CurrentRelay) -> Device:
    device = relay.auth.authenticate_device(
        {
            "deviceId": request.headers.get("X-Device-Id"),
            "signingKey": request.headers.get("X-Signing-Key"),
            "nonce": request.headers.get("X-Nonce"),
            "signature": request.headers.get("X-Signature"),
        }
    )
    await relay.admission.admit_device(address, device.device_id)
    return device


async def get_purge_caller(request: Request, address: ClientAddress, relay: CurrentRelay) -> Device:
    if "X-Purge-Signature" not in request.headers:
        return await get_caller(request, address, relay)
    device = relay.auth.authenticate_purge(
        {
            "deviceId": request.headers.get("X-Device-Id"),
            "signingKey": request.headers.get("X-Signing-Key"),
            "signature": request.headers["X-Purge-Signature"],
        }
    )
    await relay.admission.admit_device(address, device.device_id)
    return device


Caller = Annotated[Device, Depends(get_caller)]
PurgeCaller = Annotated[Device, Depends(get_purge_caller)]
