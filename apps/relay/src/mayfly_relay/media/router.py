from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response

from mayfly_relay.dependencies import Caller, ClientAddress, CurrentRelay
from mayfly_relay.errors import BODY_ERRORS, ErrorCode, describe_authenticated_errors
from mayfly_relay.media.schemas import MAX_FRAGMENT_INDEX, MediaStatus
from mayfly_relay.media.uploads import FragmentUpload
from mayfly_relay.schemas import DeviceId, LowercaseUuid

OCTET_STREAM = "application/octet-stream"
BINARY_CONTENT = {OCTET_STREAM: {"schema": {"type": "string", "format": "binary"}}}

MediaId = Annotated[LowercaseUuid, Path(alias="id")]
FragmentIndex = Annotated[int, Path(alias="index", ge=0, le=MAX_FRAGMENT_INDEX)]

router = APIRouter(prefix="/media", tags=["media"])


@router.put(
    "/{id}/{index}",
    status_code=204,
    responses=describe_authenticated_errors(
        ErrorCode.NOT_PAIRED,
        ErrorCode.MEDIA_NOT_FOUND,
        *BODY_ERRORS,
        ErrorCode.MEDIA_QUOTA_EXCEEDED,
        ErrorCode.STORAGE_FULL,
    ),
    openapi_extra={"requestBody": {"required": True, "content": BINARY_CONTENT}},
)
async def upload_fragment(
    media_id: MediaId,
    fragment_index: FragmentIndex,
    recipient_id: Annotated[DeviceId, Query(alias="to")],
    request: Request,
    caller: Caller,
    address: ClientAddress,
    relay: CurrentRelay,
) -> None:
    """Store a fragment durably. Idempotent. The first call fixes the owner and the recipient."""
    upload = FragmentUpload(media_id, fragment_index, caller.device_id, recipient_id)
    await relay.uploads.store_fragment(upload, address, request.stream())


@router.get(
    "/{id}/{index}",
    response_class=Response,
    responses={
        200: {"content": BINARY_CONTENT},
        **describe_authenticated_errors(ErrorCode.MEDIA_NOT_FOUND),
    },
)
async def download_fragment(
    media_id: MediaId, fragment_index: FragmentIndex, caller: Caller, relay: CurrentRelay
) -> Response:
    """Recipient only."""
    content = await relay.media.read_fragment(caller.device_id, media_id, fragment_index)
    return Response(content, media_type=OCTET_STREAM)


@router.get("/{id}", responses=describe_authenticated_errors())
async def get_media(media_id: MediaId, caller: Caller, relay: CurrentRelay) -> MediaStatus:
    """Count the stored fragments: 0 if the media is missing or belongs to other devices."""
    return MediaStatus(fragment_count=await relay.media.count_fragments(caller.device_id, media_id))


@router.delete("/{id}", status_code=204, responses=describe_authenticated_errors())
async def delete_media(media_id: MediaId, caller: Caller, relay: CurrentRelay) -> None:
    """Owner or recipient. Idempotent."""
    await relay.media.delete_media(caller.device_id, media_id)
