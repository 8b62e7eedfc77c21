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


async def get_caller(request: Request, relay: CurrentRelay) -> Device:
    return relay.auth.authenticate_device(
        {
            "deviceId": request.headers.get("X-Device-Id"),
            "signingKey": request.headers.get("X-Signing-Key"),
            "nonce": request.headers.get("X-Nonce"),
            "signature": request.headers.get("X-Signature"),
        }
    )


async def get_purge_caller(request: Request, relay: CurrentRelay) -> Device:
    if "X-Purge-Signature" not in request.headers:
        return await get_caller(request, relay)
    return relay.auth.authenticate_purge(
        {
            "deviceId": request.headers.get("X-Device-Id"),
            "signingKey": request.headers.get("X-Signing-Key"),
            "signature": request.headers["X-Purge-Signature"],
        }
    )


async def get_client_address(request: Request) -> str:
    return get_address_key(request.scope)


Caller = Annotated[Device, Depends(get_caller)]
PurgeCaller = Annotated[Device, Depends(get_purge_caller)]
ClientAddress = Annotated[str, Depends(get_client_address)]
