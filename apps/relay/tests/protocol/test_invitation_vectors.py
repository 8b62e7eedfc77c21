import json
from pathlib import Path

from tests.protocol import reference

VECTORS_PATH = Path(__file__).parents[3] / "mobile" / "test" / "fixtures" / "invitationVectors.json"
VECTORS = json.loads(VECTORS_PATH.read_text())
BYTES = {name[:-3]: bytes.fromhex(text) for name, text in VECTORS.items() if name.endswith("Hex")}


def test_builds_the_link():
    arguments = (BYTES["secret"], VECTORS["creatorId"], VECTORS["nickname"])
    assert reference.build_invitation_link(*arguments) == VECTORS["link"]


def test_derives_the_lookup_id():
    assert reference.derive_lookup_id(BYTES["secret"]) == VECTORS["lookupId"]


def test_derives_the_proof():
    assert reference.derive_claim_proof(BYTES["secret"], BYTES["joinerPublicKey"]) == BYTES["proof"]


def test_derives_the_invitation_key():
    assert reference.derive_invitation_key(BYTES["secret"]) == BYTES["invitationKey"]


def test_derives_the_first_root_key():
    arguments = (BYTES["kemSecret"], BYTES["sharedKey"], BYTES["invitationKey"])
    assert reference.derive_first_root_key(*arguments) == BYTES["rootKey"]
