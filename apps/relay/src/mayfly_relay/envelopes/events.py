"""The socket event handlers. Each takes the event's payload and returns its acknowledgment."""

from typing import Any

from pydantic import ValidationError

from mayfly_relay.envelopes.schemas import (
    AcceptedAck,
    DeleteRequest,
    Envelope,
    PullRequest,
    RefusalCode,
    RefusedAck,
)
from mayfly_relay.envelopes.service import EnvelopeService
from mayfly_relay.sockets.registry import DeviceSocket

Ack = dict[str, Any]

ACCEPTED: Ack = AcceptedAck(accepted=True).model_dump()


def build_refusal(code: RefusalCode) -> Ack:
    return RefusedAck(accepted=False, code=code).model_dump()


async def handle_send(service: EnvelopeService, socket: DeviceSocket, payload: object) -> Ack:
    try:
        envelope = Envelope.model_validate(payload)
    except ValidationError:
        return build_refusal(RefusalCode.INVALID_ENVELOPE)
    refusal_code = await service.send_envelope(socket.device_id, envelope)
    return build_refusal(refusal_code) if refusal_code else ACCEPTED


async def handle_pull(service: EnvelopeService, socket: DeviceSocket, payload: object) -> Ack:
    try:
        request = PullRequest.model_validate(payload)
    except ValidationError:
        return build_refusal(RefusalCode.INVALID_REQUEST)
    # One page at a time, so that a device neither fills the batches nor piles up unread pages.
    async with socket.pull_lock:
        await socket.transport.wait_until_writable()
        page = await service.pull_envelopes(socket.device_id, request.limit)
    return page.model_dump()


async def handle_delete(service: EnvelopeService, socket: DeviceSocket, payload: object) -> Ack:
    try:
        request = DeleteRequest.model_validate(payload)
    except ValidationError:
        return build_refusal(RefusalCode.INVALID_REQUEST)
    await service.delete_envelopes(socket.device_id, request.ids)
    return ACCEPTED


EVENT_HANDLERS = {
    "envelope:send": handle_send,
    "envelope:pull": handle_pull,
    "envelope:delete": handle_delete,
}
