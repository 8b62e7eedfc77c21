import pytest


@pytest.fixture
async def code(initiator, joiner):
    code = await initiator.create_code("Kite")
    await joiner.claim(code, "Wren")
    return code


@pytest.fixture
def get_stored_nicknames(database):
    async def get_nicknames():
        text = " ".join(await database.dump_rows())
        return [nickname for nickname in ("Kite", "Wren") if nickname in text]

    return get_nicknames


async def test_collecting_erases_the_joiners_nickname(initiator, code, get_stored_nicknames):
    await initiator.request("POST", f"/codes/{code}/collect")
    assert await get_stored_nicknames() == ["Kite"]


async def test_confirming_erases_the_initiators_nickname(joiner, code, get_stored_nicknames):
    await joiner.request("POST", f"/codes/{code}/confirm")
    assert await get_stored_nicknames() == ["Wren"]


async def test_a_joiner_whose_response_was_lost_still_gets_the_nickname(initiator, joiner, code):
    await initiator.request("POST", f"/codes/{code}/collect")
    assert (await joiner.claim(code, "Wren")).json()["nickname"] == "Kite"


async def test_a_repeated_claim_does_not_store_the_nickname_again(
    initiator, joiner, code, get_stored_nicknames
):
    await initiator.request("POST", f"/codes/{code}/collect")
    await joiner.claim(code, "Wren")
    assert "Wren" not in await get_stored_nicknames()
