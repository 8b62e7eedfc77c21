"""The packet format, and the check that keeps malformed packets away from Socket.IO."""

import json
import re
from typing import Any

from pydantic_core import to_json
from socketio.packet import ACK, CONNECT, DISCONNECT, EVENT, Packet

# Above the largest valid event, an envelope of about 88,000 characters.
MAX_PARSED_LENGTH = 128 * 1024
# Engine.IO's packet types.
ENGINE_CLOSE, ENGINE_PONG, ENGINE_MESSAGE = "1", "3", "4"
# Socket.IO would pass a client's event of such a name to the relay's own life cycle handlers.
RESERVED_EVENT_NAMES = ("connect", "disconnect")
# An event up to the end of its name: the type, the namespace, the acknowledgment ID and `["name"`.
EVENT_HEADER_PATTERN = re.compile(r'42(/[^,]{0,100},)?\d{0,20}\["[\w:]{1,100}"')


class PacketJson:
    loads = staticmethod(json.loads)

    @staticmethod
    def dumps(value: object, **_options: Any) -> str:
        return to_json(value).decode()


class TextPacket(Packet):  # type: ignore[misc]
    """The relay emits no binary data, so packets skip the recursive search for it."""

    uses_binary_events = False
    json = PacketJson


def screen_message(text: str) -> str | None:
    """Return the text to pass to Engine.IO, or None if it is malformed.

    The libraries would log a stack trace for each malformed packet. An oversized event loses its
    payload unparsed, so its handler refuses it as invalid.
    """
    if len(text) > MAX_PARSED_LENGTH:
        header = EVENT_HEADER_PATTERN.match(text)
        text = f"{header[0]}]" if header else ""
    if text in (ENGINE_CLOSE, ENGINE_PONG):
        return text
    return text if text.startswith(ENGINE_MESSAGE) and is_valid_packet(text[1:]) else None


def is_valid_packet(encoded_packet: str) -> bool:
    try:
        packet = TextPacket(encoded_packet=encoded_packet)
    except (ValueError, RecursionError):
        return False
    if packet.packet_type in (CONNECT, DISCONNECT):
        return True
    if not isinstance(packet.data, list):
        return False
    if packet.packet_type == EVENT:
        name = packet.data[0] if packet.data else None
        return isinstance(name, str) and name not in RESERVED_EVENT_NAMES
    # The relay numbers its calls from 1.
    return packet.packet_type == ACK and bool(packet.id)
