from typing import Literal

from fastapi import APIRouter

from mayfly_relay.dependencies import ClientAddress, CurrentRelay
from mayfly_relay.errors import describe_errors
from mayfly_relay.schemas import Schema

router = APIRouter(tags=["operations"])


class HealthStatus(Schema):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(), openapi_extra={"security": []})
async def get_health(address: ClientAddress, relay: CurrentRelay) -> HealthStatus:
    """Check the database, the notification listener and the fragment storage."""
    relay.admission.admit_address(address)
    await relay.health.check_dependencies()
    return HealthStatus(status="ok")
