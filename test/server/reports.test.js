import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { placeRef } from '../../functions/platform/paths.js';
import { deleteReportData, exportReportData } from '../../functions/reports/userData.js';
import { reportedPlaces, reportsText } from '../../operator/city/reports.js';
import { assertRefused, MORNING, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';

const MUSEUM = placeAt(TOWN_SQUARE);
const REPORT = { problem: 'unsafe', note: 'No pavement.' };

const sendReport = (explorer, fields) =>
  explorer.call('reportPlace', {
    requestId: randomUUID(),
    placeId: MUSEUM.id,
    ...REPORT,
    ...fields,
  });

describe('place reports', () => {
  let server, explorer;
  const exportReports = ({ uid }) => exportReportData({ db: server.db, uid });

  beforeEach(async () => {
    server = openServer();
    await server.addCity([MUSEUM]);
    explorer = await server.addExplorer();
  });

  test('the operator lists a report under its place', async () => {
    await sendReport(explorer);
    const [{ name, reports }] = await reportedPlaces(server.db, 'Testwick');
    assert.deepEqual([name, reports], [MUSEUM.name, [{ ...REPORT, createdAt: MORNING }]]);
  });

  test("one explorer's repeats are listed once", async () => {
    await sendReport(explorer);
    server.time += 1;
    await sendReport(explorer);
    const [{ reports }] = await reportedPlaces(server.db);
    assert.deepEqual(reports, [{ ...REPORT, createdAt: server.time }]);
  });

  test('the same report from two explorers is listed twice', async () => {
    await sendReport(explorer);
    await sendReport(await server.addExplorer());
    const [{ reports }] = await reportedPlaces(server.db);
    assert.equal(reports.length, 2);
  });

  test('a repeat with other content counts once and keeps the earlier content', async () => {
    await sendReport(explorer);
    server.time += 1;
    await sendReport(explorer, { problem: 'wrong', note: '' });
    const places = await reportedPlaces(server.db);
    assert.equal(places[0].reports.length, 1);
    assert.match(reportsText(places), /wrong\n {4}earlier: 2027-02-03 {2}unsafe +No pavement\.$/);
  });

  test('the profile keeps the times of the latest 100 reported places', async () => {
    const entries = Array.from({ length: 100 }, (_, index) => [`place-${index}`, index]);
    await explorer.ref.update({ reportTimes: Object.fromEntries(entries) });
    await sendReport(explorer);
    assert.deepEqual(
      (await explorer.profile()).reportTimes,
      Object.fromEntries([...entries.slice(1), [MUSEUM.id, MORNING]]),
    );
  });

  test('a repeated requestId stores one report', async () => {
    const requestId = randomUUID();
    await sendReport(explorer, { requestId });
    await sendReport(explorer, { requestId });
    assert.equal((await exportReports(explorer)).length, 1);
  });

  test('a report of a merged place is stored under its current id', async () => {
    const formerId = randomUUID();
    await placeRef(server.db, formerId).set({ mergedInto: MUSEUM.id });
    await sendReport(explorer, { placeId: formerId });
    assert.equal((await exportReports(explorer))[0].placeId, MUSEUM.id);
  });

  test('an unknown place is refused', async () => {
    await assertRefused(sendReport(explorer, { placeId: randomUUID() }), 'unknown-place');
  });

  test('a note of 501 characters is refused', async () => {
    await assertRefused(sendReport(explorer, { note: 'x'.repeat(501) }), 'invalid-input');
  });

  test('the eleventh report in an hour is refused', async () => {
    for (let count = 0; count < 10; count += 1) await sendReport(explorer);
    await assertRefused(sendReport(explorer), 'too-many-requests');
  });

  test("the export omits the place's name", async () => {
    await sendReport(explorer);
    assert.deepEqual(await exportReports(explorer), [
      { placeId: MUSEUM.id, ...REPORT, createdAt: MORNING },
    ]);
  });

  test("a repeated deletion removes only that account's reports", async () => {
    const otherExplorer = await server.addExplorer();
    await Promise.all([sendReport(explorer), sendReport(otherExplorer)]);
    await deleteReportData({ db: server.db, uid: explorer.uid });
    await deleteReportData({ db: server.db, uid: explorer.uid });
    assert.equal((await exportReports(explorer)).length, 0);
    assert.equal((await exportReports(otherExplorer)).length, 1);
  });
});
