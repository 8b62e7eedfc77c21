from mayfly_relay import supervision


async def test_restarts_a_failed_task_until_it_returns(monkeypatch):
    monkeypatch.setattr(supervision, "RESTART_DELAY_SECONDS", 0)
    errors = [OSError(), ValueError()]

    async def run():
        if errors:
            raise errors.pop()

    await supervision.supervise_task(run)
    assert errors == []
