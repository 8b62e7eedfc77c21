from fastapi import APIRouter

from mayfly_relay.dependencies import Caller, ClientAddress, CurrentRelay
from mayfly_relay.errors import BODY_ERRORS, describe_authenticated_errors
from mayfly_relay.push.schemas import PushTokenRequest

router = APIRouter(tags=["device"])


@router.put(
    "/device/push-token",
    status_code=204,
    responses=describe_authenticated_errors(*BODY_ERRORS),
)
async def register_push_token(
    body: PushTokenRequest, caller: Caller, address: ClientAddress, relay: CurrentRelay
) -> None:
    """Store the caller's push token, replacing any earlier one.

    The token expires once the caller has had no pairing and no open code for 7 days.
    """
    await relay.push.register_token(caller.device_id, address, body.token)
