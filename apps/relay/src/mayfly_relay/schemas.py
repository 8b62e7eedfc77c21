"""The base model and the field types that the domains' schemas share."""

from typing import Annotated, Any

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_SAFE_INTEGER = 2**53 - 1
BASE64_PATTERN = r"^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$"
DEVICE_ID_PATTERN = r"^[0-9a-f]{64}$"
UUID_PATTERN = r"^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$"
# PostgreSQL's text type cannot hold NUL.
NO_NUL_PATTERN = r"^[^\x00]*$"


class Schema(BaseModel):
    """A wire object: camelCase fields and no type coercion."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        strict=True,
        hide_input_in_errors=True,
    )


def describe_base64(min_bytes: int, max_bytes: int) -> Any:
    """Return the field metadata of base64 text. `limit_decoded_size` makes the bounds exact."""
    return Field(
        pattern=BASE64_PATTERN,
        min_length=(min_bytes + 2) // 3 * 4,
        max_length=(max_bytes + 2) // 3 * 4,
        description=f"Base64 of {min_bytes} to {max_bytes} bytes."
        if min_bytes < max_bytes
        else f"Base64 of {max_bytes} bytes.",
    )


def get_decoded_size(base64_text: str) -> int:
    return len(base64_text) // 4 * 3 - base64_text.count("=", -2)


def limit_decoded_size(min_bytes: int, max_bytes: int) -> AfterValidator:
    def check_size(text: str) -> str:
        byte_count = get_decoded_size(text)
        if not min_bytes <= byte_count <= max_bytes:
            raise ValueError(f"decodes to {byte_count} bytes, expected {min_bytes} to {max_bytes}")
        return text

    return AfterValidator(check_size)


DeviceId = Annotated[str, Field(pattern=DEVICE_ID_PATTERN)]
# Lowercase only: IDs are associated data of the ciphertext, so they must round-trip unchanged.
LowercaseUuid = Annotated[str, Field(pattern=UUID_PATTERN)]
Timestamp = Annotated[
    int, Field(ge=0, le=MAX_SAFE_INTEGER, description="Milliseconds since the epoch.")
]
Key = Annotated[str, describe_base64(32, 32), limit_decoded_size(32, 32)]
Signature = Annotated[str, describe_base64(64, 64), limit_decoded_size(64, 64)]
