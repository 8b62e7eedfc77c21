"""Devices that use the relay's public API, as the app does."""

import copy
import os
import uuid

import httpx

from dev.identity import Identity, build_auth_headers, encode_base64
from tests.support.socket_client import SocketClient, open_authenticated_websocket

ACCEPTED = {"accepted": True}
PREKEY_BUNDLE = encode_base64(b"prekey bundle")
CLAIM_PROOF = encode_base64(bytes(range(32)))


def create_uuid():
    return str(uuid.uuid4())


def build_refusal(code):
    return {"accepted": False, "code": code}


def get_error(response):
    return response.status_code, response.json()["code"]


class RelayClient:
    """Creates devices, and closes their connections on exit."""

    def __init__(self, url):
        self.url = url
        self.http = httpx.AsyncClient(base_url=url, timeout=60, trust_env=False)
        self.sockets = []

    async def __aenter__(self):
        return self

    async def __aexit__(self, *_exception):
        await self.close()

    async def close(self):
        for socket in self.sockets:
            await socket.close()
        await self.http.aclose()

    async def is_healthy(self):
        return (await self.http.get("/health")).is_success

    def create_device(self):
        return Device(self)

    async def create_pair(self):
        initiator, joiner = self.create_device(), self.create_device()
        await initiator.pair_with(joiner)
        return initiator, joiner


class Device(Identity):
    def __init__(self, client):
        super().__init__()
        self.client = client

    def route_to(self, client):
        """Return the same identity, talking to another relay process."""
        device = copy.copy(self)
        device.client = client
        return device

    async def fetch_auth(self):
        response = await self.client.http.post("/auth/nonce", json={"deviceId": self.id})
        return self.build_auth(response.json()["nonce"])

    async def request(self, method, path, headers=None, **options):
        headers = build_auth_headers(await self.fetch_auth()) | (headers or {})
        return await self.client.http.request(method, path, headers=headers, **options)

    async def connect(self, **options):
        auth = await self.fetch_auth()
        socket = SocketClient(await open_authenticated_websocket(self.client.url, auth, **options))
        self.client.sockets.append(socket)
        return socket

    async def connect_directly(self, get_answer=lambda _envelope: ACCEPTED):
        """Connect with `acknowledgesEnvelopes`."""
        auth = await self.fetch_auth() | {"acknowledgesEnvelopes": True}
        socket = SocketClient(await open_authenticated_websocket(self.client.url, auth), get_answer)
        self.client.sockets.append(socket)
        return socket

    async def post_code(self, nickname=None, **options):
        body = {"nickname": nickname, "prekeyBundle": PREKEY_BUNDLE}
        return await self.request("POST", "/codes", json=body, **options)

    async def create_code(self, nickname=None):
        return (await self.post_code(nickname)).raise_for_status().json()["code"]

    async def claim(self, code, nickname=None, **options):
        body = {"publicKey": self.public_key, "nickname": nickname}
        return await self.request("POST", f"/codes/{code}/claim", json=body, **options)

    async def post_invitation(self, lookup_id=None, lifetime_days=7):
        body = {
            "lookupId": lookup_id or os.urandom(16).hex(),
            "lifetimeDays": lifetime_days,
            "prekeyBundle": PREKEY_BUNDLE,
        }
        return await self.request("POST", "/invitations", json=body)

    async def create_invitation(self, lifetime_days=7):
        lookup_id = os.urandom(16).hex()
        (await self.post_invitation(lookup_id, lifetime_days)).raise_for_status()
        return lookup_id

    async def claim_invitation(self, lookup_id):
        path = f"/invitations/{lookup_id}/claim"
        return await self.request("POST", path, json={"proof": CLAIM_PROOF})

    async def list_peers(self):
        return (await self.request("GET", "/pairings")).raise_for_status().json()["peerIds"]

    async def pair_with(self, joiner):
        code = await self.create_code()
        (await joiner.claim(code)).raise_for_status()
        (await self.request("POST", f"/codes/{code}/collect")).raise_for_status()

    async def unpair(self, peer):
        return await self.request("DELETE", f"/pairings/{peer.id}")

    def build_envelope(self, recipient, size=32):
        return {
            "id": create_uuid(),
            "from": self.id,
            "to": recipient.id,
            "nonce": encode_base64(os.urandom(24)),
            "ciphertext": encode_base64(os.urandom(size)),
            "sentAt": 1_800_000_000_000,
        }

    def build_envelopes(self, recipient, count, size=32):
        return [self.build_envelope(recipient, size) for _ in range(count)]

    async def send_to(self, recipient, size=32):
        """Send one envelope over a new socket, and return the accepted envelope."""
        envelope = self.build_envelope(recipient, size)
        socket = await self.connect()
        assert await socket.send(envelope) == ACCEPTED
        await socket.close()
        return envelope

    async def pull(self):
        return await (await self.connect()).pull()

    async def upload(self, recipient, media_id, index=0, content=b"fragment"):
        path = f"/media/{media_id}/{index}?to={recipient.id}"
        return await self.request("PUT", path, content=content)

    async def create_media(self, recipient, content=b"fragment"):
        media_id = create_uuid()
        (await self.upload(recipient, media_id, content=content)).raise_for_status()
        return media_id

    async def download(self, media_id, index=0):
        return await self.request("GET", f"/media/{media_id}/{index}")

    async def count_fragments(self, media_id):
        return (await self.request("GET", f"/media/{media_id}")).json()["fragmentCount"]

    async def register_push_token(self, token):
        return await self.request("PUT", "/device/push-token", json={"token": token})

    async def get_report(self):
        return (await self.request("GET", "/device")).raise_for_status().json()

    async def wipe(self, **options):
        return await self.request("DELETE", "/device", **options)
