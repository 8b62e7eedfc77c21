"""Seeded, generated input against the production command."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.databases import create_temporary_database
from dev.identity import build_auth_headers
from dev.processes import RelayProcess
from mayfly_relay.envelopes.events import EVENT_HANDLERS
from mayfly_relay.envelopes.schemas import AcceptedAck, PullAck, RefusalCode, RefusedAck
from mayfly_relay.openapi import OPENAPI_PATH
from tests.support.devices import RelayClient
from tests.support.waiting import WAIT_TIMEOUT_SECONDS

# One worker runs the whole module, so its relay starts once.
pytestmark = pytest.mark.xdist_group("fuzzing")

SEED = 20_270_110
FUZZ_SETTINGS = settings(database=None, deadline=None, suppress_health_check=list(HealthCheck))
HTTP_CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
ACK_ADAPTER = TypeAdapter(PullAck | AcceptedAck | RefusedAck)

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
schema.config.generation.update(with_security_parameters=False)
operations = [result.ok() for result in schema.get_all_operations()]

any_text = st.text(st.characters(exclude_categories=()))
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | any_text | st.uuids().map(str),
    lambda children: st.lists(children, max_size=4) | st.dictionaries(any_text, children),
    max_leaves=8,
)
field_names = st.sampled_from(["id", "from", "to", "nonce", "ciphertext", "sentAt", "limit", "ids"])


@pytest.fixture(scope="module")
def runner():
    with asyncio.Runner() as runner:
        yield runner


@pytest.fixture(scope="module")
def relay(runner, tmp_path_factory):
    with (
        create_temporary_database("mayfly_test") as database_url,
        RelayProcess(database_url, tmp_path_factory.mktemp("fuzzing")) as process,
    ):
        client = RelayClient(process.url)
        yield client
        runner.run(client.close())


@pytest.fixture
def pair(runner, relay):
    return runner.run(relay.create_pair())


@pytest.fixture
def get_ack(runner, sender):
    socket = runner.run(sender.connect())

    def call_event(event, *payloads):
        ack = runner.run(asyncio.wait_for(socket.call(event, *payloads), WAIT_TIMEOUT_SECONDS))
        return ACK_ADAPTER.validate_python(ack, strict=False)

    return call_event


def is_internal_failure(ack):
    return isinstance(ack, RefusedAck) and ack.code is RefusalCode.UNAVAILABLE


@pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.label)
@seed(SEED)
@settings(FUZZ_SETTINGS, max_examples=30)
@given(data=st.data())
def test_every_response_matches_the_openapi_document(runner, relay, sender, operation, data):
    modes = list(schemathesis.GenerationMode)
    if not (operation.path_parameters or operation.body):
        modes = [schemathesis.GenerationMode.POSITIVE]
    case = data.draw(st.one_of(operation.as_strategy(generation_mode=mode) for mode in modes))
    headers = build_auth_headers(runner.run(sender.fetch_auth()))
    case.call_and_validate(base_url=relay.url, headers=headers, checks=HTTP_CHECKS)


@seed(SEED)
@settings(FUZZ_SETTINGS, max_examples=200)
@given(
    event=st.sampled_from(list(EVENT_HANDLERS)) | any_text,
    payloads=st.lists(json_values, max_size=2),
)
def test_answers_any_event_with_any_payloads(get_ack, event, payloads):
    assert not is_internal_failure(get_ack(event, *payloads))


@seed(SEED)
@settings(FUZZ_SETTINGS, max_examples=300)
@given(event=st.sampled_from(list(EVENT_HANDLERS)), name=field_names, value=json_values)
def test_answers_a_valid_payload_with_one_field_replaced(
    get_ack, sender, recipient, event, name, value
):
    payload = sender.build_envelope(recipient) | {"limit": 1, "ids": []} | {name: value}
    assert not is_internal_failure(get_ack(event, payload))
