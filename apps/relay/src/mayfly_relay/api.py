"""The HTTP API's routes."""

from fastapi import APIRouter

from mayfly_relay.auth.router import router as auth_router
from mayfly_relay.devices.router import router as devices_router
from mayfly_relay.media.router import router as media_router
from mayfly_relay.operations.router import router as operations_router
from mayfly_relay.pairing.router import router as pairing_router
from mayfly_relay.push.router import router as push_router

router = APIRouter(generate_unique_id_function=lambda route: route.name)
router.include_router(auth_router)
router.include_router(pairing_router)
router.include_router(media_router)
router.include_router(push_router)
router.include_router(devices_router)
router.include_router(operations_router)
