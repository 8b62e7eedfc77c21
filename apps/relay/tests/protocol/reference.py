"""The handshake, ratchet and envelopes of docs/protocol.md, to confirm its vectors.

The caller supplies every random value. Messages arrive in order, so no key is skipped.
"""

import hashlib
import hmac
import struct
from base64 import b32encode, b64decode, b64encode

from cryptography.hazmat.primitives.asymmetric.mlkem import MLKEM768PrivateKey
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from nacl.bindings import crypto_aead_xchacha20poly1305_ietf_decrypt as decrypt
from nacl.bindings import crypto_aead_xchacha20poly1305_ietf_encrypt as encrypt
from nacl.bindings import crypto_scalarmult, crypto_scalarmult_base
from nacl.signing import SigningKey

# Version, KEM flag, ratchet public key, previous chain length, message number.
HEADER = struct.Struct(">BB32sII")
KEM_CIPHERTEXT_BYTES = 1088
TAG_BYTES = 16
FRAME_BLOCK_BYTES = 512


def derive_key(secret, salt, info, length):
    return HKDF(SHA256(), length, salt, info.encode()).derive(secret)


class Identity:
    def __init__(self, private_key):
        self.signer = SigningKey(private_key)
        self.public_key = bytes(self.signer.verify_key.to_curve25519_public_key())
        self.agreement_key = hashlib.sha512(private_key).digest()[:32]
        self.device_id = hashlib.sha256(self.public_key).hexdigest()


def derive_shared_key(identity, peer):
    secret = crypto_scalarmult(identity.agreement_key, peer.public_key)
    salt = "".join(sorted([identity.device_id, peer.device_id])).encode()
    return derive_key(secret, salt, "mayfly/v1/shared-key", 32)


def build_prekey_bundle(identity, prekey_secret, kem_seed):
    kem_public_key = MLKEM768PrivateKey.from_seed_bytes(kem_seed).public_key().public_bytes_raw()
    public_keys = crypto_scalarmult_base(prekey_secret) + kem_public_key
    return public_keys + identity.signer.sign(b"mayfly/v1/prekey|" + public_keys).signature


def decapsulate_secret(kem_seed, kem_ciphertext):
    return MLKEM768PrivateKey.from_seed_bytes(kem_seed).decapsulate(kem_ciphertext)


def derive_first_root_key(kem_secret, shared_key, invitation_key=b""):
    return derive_key(kem_secret + invitation_key, shared_key, "mayfly/v1/root-key", 32)


def derive_lookup_id(secret):
    return derive_key(secret, None, "mayfly/v1/invitation-lookup", 16).hex()


def derive_invitation_key(secret):
    return derive_key(secret, None, "mayfly/v1/invitation-key", 32)


def derive_claim_proof(secret, joiner_public_key):
    return derive_key(secret, joiner_public_key, "mayfly/v1/invitation-proof", 32)


def build_invitation_link(secret, creator_id, nickname):
    content = secret + bytes.fromhex(creator_id) + nickname.encode()
    text = b32encode(content + hashlib.sha256(content).digest()[:4]).decode()
    return f"mayfly://invite/{text.rstrip('=').lower()}"


def advance_chain(chain_key):
    """KDF_CK. Returns the next chain key and the message key."""
    return hmac.digest(chain_key, b"\x02", "sha256"), hmac.digest(chain_key, b"\x01", "sha256")


def derive_nonce_and_key(message_key):
    output = derive_key(message_key, None, "mayfly/v1/message", 56)
    return output[32:], output[:32]


def build_associated_data(envelope):
    return "mayfly/v1/envelope|{from}|{to}|{id}|{sentAt}".format_map(envelope).encode()


class Session:
    def __init__(self, shared_key, root_key, secret_keys):
        """`secret_keys` are the ratchet keys in order. The initiator's first is its prekey."""
        self.shared_key = shared_key
        self.root_key = root_key
        self.unused_secret_keys = iter(secret_keys)
        self.secret_key = next(self.unused_secret_keys)
        self.remote_key = self.sending_chain = self.receiving_chain = None
        self.message_number = self.previous_chain_length = 0
        self.kem_ciphertext = b""

    def start_as_joiner(self, prekey, kem_ciphertext):
        self.remote_key = prekey
        self.kem_ciphertext = kem_ciphertext
        self.sending_chain = self._advance_root()

    def seal_envelope(self, metadata, nonce, payload):
        """Returns the envelope and its message key."""
        self.sending_chain, message_key = advance_chain(self.sending_chain)
        prefix = self._build_header() + self.kem_ciphertext
        self.message_number += 1
        padded = payload + b"\x80"
        padded += bytes(-(len(prefix) + len(padded) + TAG_BYTES) % FRAME_BLOCK_BYTES)
        data = build_associated_data(metadata)
        frame = prefix + encrypt(padded, data + prefix, *derive_nonce_and_key(message_key))
        ciphertext = encrypt(frame, data, nonce, self.shared_key)
        fields = {"nonce": b64encode(nonce).decode(), "ciphertext": b64encode(ciphertext).decode()}
        return metadata | fields, message_key

    def open_envelope(self, envelope):
        data = build_associated_data(envelope)
        frame = decrypt(
            b64decode(envelope["ciphertext"]), data, b64decode(envelope["nonce"]), self.shared_key
        )
        _version, has_kem_ciphertext, remote_key, *_counters = HEADER.unpack_from(frame)
        prefix = frame[: HEADER.size + has_kem_ciphertext * KEM_CIPHERTEXT_BYTES]
        if remote_key != self.remote_key:
            self._perform_ratchet_step(remote_key)
        self.receiving_chain, message_key = advance_chain(self.receiving_chain)
        padded = decrypt(frame[len(prefix) :], data + prefix, *derive_nonce_and_key(message_key))
        self.kem_ciphertext = b""
        return padded.rstrip(b"\x00").removesuffix(b"\x80")

    def _build_header(self):
        return HEADER.pack(
            1,
            bool(self.kem_ciphertext),
            crypto_scalarmult_base(self.secret_key),
            self.previous_chain_length,
            self.message_number,
        )

    def _perform_ratchet_step(self, remote_key):
        self.previous_chain_length, self.message_number = self.message_number, 0
        self.remote_key = remote_key
        self.receiving_chain = self._advance_root()
        self.secret_key = next(self.unused_secret_keys)
        self.sending_chain = self._advance_root()

    def _advance_root(self):
        """KDF_RK. Returns the new chain key."""
        secret = crypto_scalarmult(self.secret_key, self.remote_key)
        output = derive_key(secret, self.root_key, "mayfly/v1/ratchet", 64)
        self.root_key = output[:32]
        return output[32:]
