import json
from pathlib import Path

import pytest

from dev.identity import encode_base64
from mayfly_relay.auth.schemas import SocketAuth
from mayfly_relay.auth.service import verify_signature
from mayfly_relay.envelopes.schemas import Envelope
from mayfly_relay.errors import RelayError

VECTORS = json.loads((Path(__file__).parents[1] / "fixtures" / "vectors.json").read_text())
SIGNER = VECTORS[VECTORS["auth"]["signer"]]
MESSAGE = f"mayfly/v1/auth|{VECTORS['auth']['nonce']}"
CREDENTIALS = SocketAuth(
    device_id=SIGNER["deviceId"],
    signing_key=encode_base64(bytes.fromhex(SIGNER["signingKeyHex"])),
    nonce=VECTORS["auth"]["nonce"],
    signature=VECTORS["auth"]["signature"],
)


def test_verifies_the_signature_and_derives_the_public_key():
    expected_public_key = encode_base64(bytes.fromhex(SIGNER["publicKeyHex"]))
    assert verify_signature(CREDENTIALS, MESSAGE).public_key == expected_public_key


def test_rejects_the_signature_for_another_message():
    with pytest.raises(RelayError, match="signature is invalid"):
        verify_signature(CREDENTIALS, MESSAGE + "0")


def test_rejects_the_signature_for_another_device():
    credentials = CREDENTIALS.model_copy(update={"device_id": VECTORS["deviceB"]["deviceId"]})
    with pytest.raises(RelayError, match="does not map to deviceId"):
        verify_signature(credentials, MESSAGE)


def test_the_envelope_passes_validation_unchanged():
    envelope = VECTORS["outerLayer"]["envelope"]
    assert Envelope.model_validate(envelope).model_dump() == envelope
