from pydantic import Field

from mayfly_relay.schemas import NO_NUL_PATTERN, Schema


class PushTokenRequest(Schema):
    token: str = Field(min_length=1, max_length=4096, pattern=NO_NUL_PATTERN)
