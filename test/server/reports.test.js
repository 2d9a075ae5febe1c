import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { placeRef } from '../../functions/platform/paths.js';
import { deleteReportData, exportReportData } from '../../functions/reports/userData.js';
import { reportedPlaces } from '../../operator/city/reports.js';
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
