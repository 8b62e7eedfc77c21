from datetime import UTC, datetime

from mayfly_relay.clock import DAY_MS
from tests.support.waiting import wait_until


async def test_every_process_schedules_the_purge_for_the_same_time(relay):
    [job] = relay.services.scheduler.get_jobs()
    next_time = job.trigger.get_next_fire_time(None, datetime(2030, 1, 1, 12, 1, 30, tzinfo=UTC))
    assert next_time == datetime(2030, 1, 1, 12, 5, tzinfo=UTC)


async def test_the_scheduled_job_purges(relay, initiator, clock, database):
    async def is_purged():
        return await database.count_rows("codes") == 0

    await initiator.create_code()
    clock.advance(DAY_MS)
    [job] = relay.services.scheduler.get_jobs()
    job.modify(next_run_time=datetime.now(UTC))
    relay.services.scheduler.resume()
    assert await wait_until(is_purged)
