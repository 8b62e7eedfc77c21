from mayfly_relay.schemas import Schema

MAX_FRAGMENT_INDEX = 99
# 1 MiB of plaintext and the Poly1305 tag.
MAX_FRAGMENT_BYTES = 1024 * 1024 + 16


class MediaStatus(Schema):
    fragment_count: int
