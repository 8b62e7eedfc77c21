"""Writes `openapi.json`, the source of the app's API types: `python -m mayfly_relay.openapi`."""

import json
from pathlib import Path
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from mayfly_relay.api import router
from mayfly_relay.auth.schemas import ConnectErrorData, SocketAuth
from mayfly_relay.envelopes.schemas import (
    AcceptedAck,
    DeleteRequest,
    Envelope,
    PullAck,
    PullRequest,
    RefusedAck,
)
from mayfly_relay.pairing.schemas import CodeClaimedEvent

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"

SOCKET_SCHEMAS = (
    SocketAuth,
    ConnectErrorData,
    Envelope,
    PullRequest,
    DeleteRequest,
    AcceptedAck,
    PullAck,
    RefusedAck,
    CodeClaimedEvent,
)
AUTH_HEADERS = {
    "X-Device-Id": "Lowercase hex of SHA-256 of the X25519 public key.",
    "X-Signing-Key": "Base64 of the Ed25519 public key.",
    "X-Nonce": "The nonce from `POST /auth/nonce`.",
    "X-Signature": "Base64 of the signature over `mayfly/v1/auth|{nonce}`.",
}
PURGE_HEADER = {"X-Purge-Signature": "Base64 of the signature over `mayfly/v1/purge|{deviceId}`."}


def build_document() -> dict[str, Any]:
    app = FastAPI(title="Mayfly relay", version="1")
    app.include_router(router)
    document = app.openapi()

    _, socket_schemas = models_json_schema(
        [(schema, "validation") for schema in SOCKET_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = dict(sorted((socket_schemas["$defs"] | components["schemas"]).items()))
    components["securitySchemes"] = {
        name: {"type": "apiKey", "in": "header", "name": name, "description": description}
        for name, description in (AUTH_HEADERS | PURGE_HEADER).items()
    }
    document["security"] = [{name: [] for name in AUTH_HEADERS}]
    return document


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_document(), indent=2) + "\n")
