"""The packet format, and its validation. The libraries log a stack trace per malformed packet."""

import json
import re
from typing import Any

from pydantic_core import to_json
from socketio.packet import ACK, CONNECT, DISCONNECT, EVENT, Packet

# Above the largest valid event, an envelope of about 88,000 characters.
MAX_PARSED_LENGTH = 128 * 1024
# Engine.IO's packet types.
ENGINE_CLOSE, ENGINE_PONG, ENGINE_MESSAGE = "1", "3", "4"
PACKET_PREFIXES = tuple(f"{ENGINE_MESSAGE}{kind}" for kind in (CONNECT, DISCONNECT, EVENT, ACK))
# Socket.IO would pass a client's event of such a name to the relay's own life cycle handlers.
RESERVED_EVENT_NAMES = ("connect", "disconnect")
# An event up to the end of its name: the type, the namespace, the acknowledgment ID and `["name"`.
EVENT_HEADER_PATTERN = re.compile(r'42(/[^,]{0,100},)?\d{0,20}\["[\w:]{1,100}"')


class PacketJson:
    """`dumps` also accepts pydantic models."""

    loads = staticmethod(json.loads)

    @staticmethod
    def dumps(value: object, **_options: Any) -> str:
        return to_json(value).decode()


class TextPacket(Packet):  # type: ignore[misc]
    # The relay emits no binary data, so packets skip the recursive search for it.
    uses_binary_events = False
    json = PacketJson
    is_malformed = False

    def decode(self, encoded_packet: str) -> None:
        """Decode a malformed packet as an acknowledgment without an ID, which Socket.IO ignores."""
        try:
            super().decode(encoded_packet)
            self.is_malformed = not has_valid_fields(self)
        except (ValueError, RecursionError):
            self.is_malformed = True
        if self.is_malformed:
            self.packet_type, self.id = ACK, None


def has_valid_fields(packet: Packet) -> bool:
    if packet.packet_type in (CONNECT, DISCONNECT):
        return True
    if not isinstance(packet.data, list):
        return False
    if packet.packet_type == EVENT:
        name = packet.data[0] if packet.data else None
        return isinstance(name, str) and name not in RESERVED_EVENT_NAMES
    # The relay numbers its calls from 1.
    return packet.packet_type == ACK and bool(packet.id)


def filter_message(text: str) -> str | None:
    """Return the text to pass to Engine.IO, or None if its packet type is not supported.

    An oversized event loses its payload unparsed, so its handler refuses it as invalid.
    """
    if len(text) > MAX_PARSED_LENGTH:
        header = EVENT_HEADER_PATTERN.match(text)
        return f"{header[0]}]" if header else None
    return text if text.startswith(PACKET_PREFIXES) or text in (ENGINE_CLOSE, ENGINE_PONG) else None


def has_malformed_packet(text: str) -> bool:
    """Parse `text`, a result of `filter_message`."""
    return text.startswith(ENGINE_MESSAGE) and TextPacket(encoded_packet=text[1:]).is_malformed
