import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { schedules } from '../../functions/subjects.js';
import { openServer } from '../support/server.js';

const run = (server, name) => schedules[name].run({ ...server, now: server.time });
const windowsOf = async ({ db }) =>
  (await db.collection('multiplierWindows').orderBy('startsAt').get()).docs.map((doc) =>
    doc.data(),
  );

describe('multiplier windows', () => {
  test('each city gets up to three a day, 30 minutes long, between 07:00 and 21:00 there', async () => {
    // The week in which Europe's clocks change.
    const server = openServer(Date.UTC(2027, 2, 25));
    const zones = {
      Berlin: 'Europe/Berlin',
      Kathmandu: 'Asia/Kathmandu',
      Auckland: 'Pacific/Auckland',
    };
    for (const [name, timeZone] of Object.entries(zones))
      await server.addCity([], { name, timeZone });
    await run(server, 'createMultiplierWindows');

    for (const [name, timeZone] of Object.entries(zones)) {
      const windows = (await windowsOf(server)).filter(
        ({ cityId }) => cityId === name.toLowerCase(),
      );
      const wallClock = (t) => new Date(t).toLocaleString('sv', { timeZone });
      assert.ok(windows.length >= 21);
      windows.forEach(({ date, startsAt, endsAt, factor }, i) => {
        assert.equal(endsAt - startsAt, 30 * MINUTE_MS);
        assert.ok(
          wallClock(startsAt) >= `${date} 07:00:00` && wallClock(endsAt) <= `${date} 21:00:00`,
        );
        assert.ok([1.5, 2].includes(factor));
        assert.ok(i === 0 || windows[i - 1].endsAt <= startsAt);
        assert.notEqual(windows[i - 3]?.date, date);
      });
    }
  });

  test('running the schedule twice, even at once, changes nothing', async () => {
    const server = openServer();
    await server.addCity([]);
    await Promise.all([1, 2].map(() => run(server, 'createMultiplierWindows')));
    const first = await windowsOf(server);
    await run(server, 'createMultiplierWindows');
    assert.deepEqual(await windowsOf(server), first);
  });

  test('a window is announced once, when it opens', async () => {
    const server = openServer();
    await server.addCity([]);
    await run(server, 'createMultiplierWindows');
    const [{ startsAt }] = await windowsOf(server);
    for (const minutes of [-5, 0, 5]) {
      server.time = startsAt + minutes * MINUTE_MS;
      await run(server, 'announceMultiplierWindows');
    }
    assert.deepEqual(
      (await windowsOf(server)).map(({ announcedAt }) => announcedAt).filter(Boolean),
      [startsAt],
    );
  });
});

describe('a city’s schedule', () => {
  const getScheduleRef = ({ db }) => db.doc('multiplierSchedules/testwick');
  const readSchedule = async (server) => (await getScheduleRef(server).get()).get('windows');

  async function openServerWithWindows() {
    const server = openServer();
    const city = await server.addCity([]);
    await run(server, 'createMultiplierWindows');
    return { server, city };
  }

  test('has the windows that ended within a day or have not ended', async () => {
    const { server } = await openServerWithWindows();
    server.time += 3 * DAY_MS;
    await run(server, 'createMultiplierWindows');
    const isRecent = ({ endsAt }) => endsAt > server.time - DAY_MS;
    assert.deepEqual(await readSchedule(server), (await windowsOf(server)).filter(isRecent));
  });

  test('reaches a week ahead after missed nights', async () => {
    const { server } = await openServerWithWindows();
    server.time += 12 * DAY_MS;
    await run(server, 'createMultiplierWindows');
    assert.equal((await readSchedule(server)).length, 2 + 7 * 3);
  });

  test('has an announced window in place of the one that it overlaps', async () => {
    const { server, city } = await openServerWithWindows();
    const [{ startsAt }, ...laterWindows] = await readSchedule(server);
    const window = await server.openWindow(city, 2, startsAt);
    assert.deepEqual(await readSchedule(server), [
      { ...window, announcedAt: startsAt },
      ...laterWindows,
    ]);
  });

  test('is rebuilt from the existing windows when it is missing', async () => {
    const { server } = await openServerWithWindows();
    const windows = await readSchedule(server);
    await getScheduleRef(server).delete();
    await run(server, 'createMultiplierWindows');
    assert.deepEqual(await readSchedule(server), windows);
  });
});
