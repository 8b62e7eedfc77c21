from fastapi import APIRouter

from mayfly_relay.auth.schemas import NonceRequest, NonceResponse
from mayfly_relay.dependencies import CurrentRelay
from mayfly_relay.errors import BODY_ERRORS, describe_errors

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/nonce",
    responses=describe_errors(*BODY_ERRORS),
    openapi_extra={"security": []},
)
async def create_nonce(body: NonceRequest, relay: CurrentRelay) -> NonceResponse:
    """Issue a nonce that is bound to `deviceId` and valid for 5 minutes."""
    return relay.auth.create_nonce(body.device_id)
