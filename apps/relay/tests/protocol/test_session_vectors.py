import json
from base64 import b64decode
from pathlib import Path

import pytest

from tests.protocol import reference

VECTORS_PATH = Path(__file__).parents[3] / "mobile" / "test" / "fixtures" / "sessionVectors.json"
VECTORS = json.loads(VECTORS_PATH.read_text())
INITIATOR, JOINER, MESSAGES = VECTORS["initiator"], VECTORS["joiner"], VECTORS["messages"]
RECIPIENTS = {"initiator": "joiner", "joiner": "initiator"}


def read_bytes(vector, name):
    return bytes.fromhex(vector[f"{name}Hex"])


def create_identity(vector):
    return reference.Identity(read_bytes(vector, "privateKey"))


@pytest.fixture
def sessions():
    keys = read_bytes(VECTORS, "sharedKey"), read_bytes(VECTORS, "firstRootKey")
    initiator_secrets = [INITIATOR["prekeySecretHex"], *INITIATOR["ratchetSecretKeysHex"]]
    initiator = reference.Session(*keys, map(bytes.fromhex, initiator_secrets))
    joiner = reference.Session(*keys, map(bytes.fromhex, JOINER["ratchetSecretKeysHex"]))
    prekey = read_bytes(VECTORS, "prekeyBundle")[:32]
    joiner.start_as_joiner(prekey, read_bytes(VECTORS, "kemCiphertext"))
    return {"initiator": initiator, "joiner": joiner}


def test_builds_the_prekey_bundle():
    bundle = reference.build_prekey_bundle(
        create_identity(INITIATOR),
        read_bytes(INITIATOR, "prekeySecret"),
        read_bytes(INITIATOR, "kemSeed"),
    )
    assert bundle == read_bytes(VECTORS, "prekeyBundle")


def test_derives_the_shared_key():
    shared_key = reference.derive_shared_key(create_identity(INITIATOR), create_identity(JOINER))
    assert shared_key == read_bytes(VECTORS, "sharedKey")


def test_decapsulates_the_kem_secret():
    kem_secret = reference.decapsulate_secret(
        read_bytes(INITIATOR, "kemSeed"), read_bytes(VECTORS, "kemCiphertext")
    )
    assert kem_secret == read_bytes(VECTORS, "kemSecret")


def test_derives_the_first_root_key():
    root_key = reference.derive_first_root_key(
        read_bytes(VECTORS, "kemSecret"), read_bytes(VECTORS, "sharedKey")
    )
    assert root_key == read_bytes(VECTORS, "firstRootKey")


def test_reproduces_the_conversation(sessions):
    for message in MESSAGES:
        expected_envelope, payload = message["envelope"], message["payload"].encode()
        metadata = {name: expected_envelope[name] for name in ("from", "to", "id", "sentAt")}
        nonce = b64decode(expected_envelope["nonce"])

        envelope, message_key = sessions[message["sender"]].seal_envelope(metadata, nonce, payload)

        assert (envelope, message_key) == (expected_envelope, read_bytes(message, "messageKey"))
        assert sessions[RECIPIENTS[message["sender"]]].open_envelope(envelope) == payload
