import hashlib
import hmac
from base64 import b64decode, b64encode
from dataclasses import dataclass
from typing import TypeVar

from nacl.exceptions import CryptoError
from nacl.signing import VerifyKey
from pydantic import ValidationError

from mayfly_relay.auth.schemas import NonceResponse, PurgeAuth, SocketAuth
from mayfly_relay.clock import MINUTE_MS, Clock
from mayfly_relay.errors import ErrorCode, RelayError

NONCE_LIFETIME_MS = 5 * MINUTE_MS

Credentials = TypeVar("Credentials", SocketAuth, PurgeAuth)


@dataclass(frozen=True)
class Device:
    """A caller that has proved possession of its key. The keys are base64."""

    device_id: str
    signing_key: str
    public_key: str


def verify_signature(credentials: SocketAuth | PurgeAuth, message: str) -> Device:
    """Check that the signing key signed `message` and maps to the claimed device ID."""
    verify_key = VerifyKey(b64decode(credentials.signing_key))
    try:
        verify_key.verify(message.encode(), b64decode(credentials.signature))
        public_key = bytes(verify_key.to_curve25519_public_key())
    except CryptoError:
        raise RelayError(ErrorCode.UNAUTHENTICATED, "the signature is invalid") from None
    if hashlib.sha256(public_key).hexdigest() != credentials.device_id:
        raise RelayError(ErrorCode.UNAUTHENTICATED, "signingKey does not map to deviceId")
    return Device(credentials.device_id, credentials.signing_key, b64encode(public_key).decode())


def parse_credentials(schema: type[Credentials], fields: object) -> Credentials:
    try:
        return schema.model_validate(fields)
    except ValidationError:
        raise RelayError(
            ErrorCode.UNAUTHENTICATED, "the credentials are missing or malformed"
        ) from None


class AuthService:
    """Nonces have the form `{expiresAt}.{HMAC}`, so any process can verify one without state."""

    def __init__(self, secret: str, clock: Clock) -> None:
        self._secret = secret.encode()
        self._clock = clock

    def create_nonce(self, device_id: str) -> NonceResponse:
        now = self._clock.get_time_ms()
        expires_at = now + NONCE_LIFETIME_MS
        nonce = self._build_nonce(device_id, str(expires_at))
        return NonceResponse(nonce=nonce, expires_at=expires_at, server_time=now)

    def authenticate_device(self, fields: object) -> Device:
        credentials = parse_credentials(SocketAuth, fields)
        expires_at = credentials.nonce.partition(".")[0]
        expected_nonce = self._build_nonce(credentials.device_id, expires_at)
        if not hmac.compare_digest(credentials.nonce, expected_nonce):
            raise RelayError(ErrorCode.UNAUTHENTICATED, "the nonce was not issued to deviceId")
        if int(expires_at) <= self._clock.get_time_ms():
            raise RelayError(ErrorCode.NONCE_EXPIRED, f"the nonce expired at {expires_at}")
        return verify_signature(credentials, f"mayfly/v1/auth|{credentials.nonce}")

    def authenticate_purge(self, fields: object) -> Device:
        credentials = parse_credentials(PurgeAuth, fields)
        return verify_signature(credentials, f"mayfly/v1/purge|{credentials.device_id}")

    def _build_nonce(self, device_id: str, expires_at: str) -> str:
        message = f"mayfly/v1/nonce|{device_id}|{expires_at}".encode()
        return f"{expires_at}.{hmac.digest(self._secret, message, 'sha256').hex()}"
