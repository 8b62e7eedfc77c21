"""A device's side of authentication, for the tests and the benchmarks."""

import hashlib
from base64 import b64encode

from nacl.signing import SigningKey


def encode_base64(data: bytes) -> str:
    return b64encode(data).decode()


def build_auth_headers(auth: dict[str, str]) -> dict[str, str]:
    return {
        "X-Device-Id": auth["deviceId"],
        "X-Signing-Key": auth["signingKey"],
        "X-Nonce": auth["nonce"],
        "X-Signature": auth["signature"],
    }


class Identity:
    def __init__(self) -> None:
        self._key = SigningKey.generate()
        public_key = bytes(self._key.verify_key.to_curve25519_public_key())
        self.id = hashlib.sha256(public_key).hexdigest()
        self.public_key = encode_base64(public_key)
        self.signing_key = encode_base64(bytes(self._key.verify_key))

    def sign(self, message: str) -> str:
        return encode_base64(self._key.sign(message.encode()).signature)

    def build_auth(self, nonce: str) -> dict[str, str]:
        return {
            "deviceId": self.id,
            "signingKey": self.signing_key,
            "nonce": nonce,
            "signature": self.sign(f"mayfly/v1/auth|{nonce}"),
        }
