"""The socket event handlers. Each takes the event's payload and returns its acknowledgment."""

from functools import partial
from typing import Any, TypeVar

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
from mayfly_relay.schemas import Schema
from mayfly_relay.sockets.registry import DeviceSocket

Ack = dict[str, Any]
Request = TypeVar("Request", bound=Schema)

ACCEPTED: Ack = AcceptedAck(accepted=True).model_dump()


def build_refusal(code: RefusalCode) -> Ack:
    return RefusedAck(accepted=False, code=code).model_dump()


def take_request(schema: type[Request], payload: object) -> Request | None:
    """Validate `payload` and empty it, or return None if it is invalid.

    Socket.IO keeps the payload until the acknowledgment, and its ignored fields can be large.
    """
    if not isinstance(payload, dict):
        return None
    try:
        request = schema.model_validate(payload)
    except ValidationError:
        return None
    payload.clear()
    return request


async def handle_send(service: EnvelopeService, socket: DeviceSocket, payload: object) -> Ack:
    envelope = take_request(Envelope, payload)
    if envelope is None:
        return build_refusal(RefusalCode.INVALID_ENVELOPE)
    refusal_code = await socket.transport.run_event(
        partial(service.send_envelope, socket, envelope), len(envelope.ciphertext)
    )
    return build_refusal(refusal_code) if refusal_code else ACCEPTED


async def handle_pull(service: EnvelopeService, socket: DeviceSocket, payload: object) -> Ack:
    request = take_request(PullRequest, payload)
    if request is None:
        return build_refusal(RefusalCode.INVALID_REQUEST)
    page = await socket.transport.run_event(partial(service.pull_envelopes, socket, request.limit))
    return page.model_dump()


async def handle_delete(service: EnvelopeService, socket: DeviceSocket, payload: object) -> Ack:
    request = take_request(DeleteRequest, payload)
    if request is None:
        return build_refusal(RefusalCode.INVALID_REQUEST)
    await socket.transport.run_event(
        partial(service.delete_envelopes, socket, request.ids), sum(map(len, request.ids))
    )
    return ACCEPTED


EVENT_HANDLERS = {
    "envelope:send": handle_send,
    "envelope:pull": handle_pull,
    "envelope:delete": handle_delete,
}
