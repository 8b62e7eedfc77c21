import json

from mayfly_relay.openapi import OPENAPI_PATH, build_document


def test_the_committed_document_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == build_document()
