from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from mayfly_relay.schemas import (
    NO_NUL_PATTERN,
    DeviceId,
    Key,
    Schema,
    Timestamp,
    describe_base64,
    limit_decoded_size,
)

CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_LENGTH = 8
CODE_PATTERN = f"[{CODE_ALPHABET}]{{{CODE_LENGTH}}}"
LOOKUP_ID_PATTERN = "[0-9a-f]{32}"
MAX_NICKNAME_BYTES = 1024
MAX_PREKEY_BUNDLE_BYTES = 4096


def check_nickname_size(nickname: str) -> str:
    byte_count = len(nickname.encode())
    if byte_count > MAX_NICKNAME_BYTES:
        raise ValueError(f"{byte_count} bytes exceed MAX_NICKNAME_BYTES={MAX_NICKNAME_BYTES}")
    return nickname


Code = Annotated[str, Field(pattern=f"^{CODE_PATTERN}$")]
LookupId = Annotated[str, Field(pattern=f"^{LOOKUP_ID_PATTERN}$")]
CodeOrLookupId = Annotated[
    str,
    Field(
        pattern=f"^({CODE_PATTERN}|{LOOKUP_ID_PATTERN})$",
        description="A pairing code, or the lookup ID of an invitation.",
    ),
]
Nickname = Annotated[
    str,
    Field(pattern=NO_NUL_PATTERN, description=f"At most {MAX_NICKNAME_BYTES} bytes of UTF-8."),
    AfterValidator(check_nickname_size),
]
PrekeyBundle = Annotated[
    str,
    describe_base64(1, MAX_PREKEY_BUNDLE_BYTES),
    limit_decoded_size(1, MAX_PREKEY_BUNDLE_BYTES),
]


class CreateCodeRequest(Schema):
    nickname: Nickname | None
    prekey_bundle: PrekeyBundle


class CreateCodeResponse(Schema):
    code: Code
    expires_at: Timestamp


class CreateInvitationRequest(Schema):
    lookup_id: LookupId
    lifetime_days: Literal[1, 7]
    prekey_bundle: PrekeyBundle


class CreateInvitationResponse(Schema):
    expires_at: Timestamp


class InvitationClaimRequest(Schema):
    proof: Key = Field(description="Shows the initiator that the caller knows the secret.")


class ClaimRequest(Schema):
    public_key: Key
    nickname: Nickname | None


class Peer(Schema):
    device_id: DeviceId
    public_key: Key
    signing_key: Key
    nickname: Nickname | None


class ClaimResponse(Peer):
    """The initiator."""

    prekey_bundle: PrekeyBundle


class CodeStatus(Schema):
    state: Literal["open", "claimed", "expired"]
    expires_at: Timestamp
    joiner: Peer | None
    proof: Key | None = Field(description="From the claim of an invitation, and otherwise null.")


class PairingList(Schema):
    peer_ids: list[DeviceId]


class CodeClaimedEvent(Schema):
    """The payload of `code:claimed`, which the initiator's sockets receive."""

    code: CodeOrLookupId
