import { Refusal } from '../../functions/game/refusals/index.js';
import { decodeTrack } from '../../functions/game/trackCodec.js';
import { formatIsoDate } from '../../i18n/format.js';

const decodeActivity = ({ trackChunks, ...activity }) => ({
  ...activity,
  track: trackChunks.flatMap((chunk) => decodeTrack(chunk)),
});

/** Writes one JSON object a record at a time, because a year of photos does not fit in memory. */
async function writeExport({ callFunction, appendText, signal, onProgress }) {
  async function writeSection(section) {
    let recordCount = 0;
    let cursor = null;
    appendText(`,\n${JSON.stringify(section)}: [`);
    do {
      onProgress({ section, recordCount });
      const page = await callFunction('exportAccountPage', { section, cursor });
      if (signal.aborted) throw new Error('The export was aborted through `signal`.');
      for (const record of page.records) {
        const json = JSON.stringify(section === 'activities' ? decodeActivity(record) : record);
        appendText(recordCount === 0 ? `\n${json}` : `,\n${json}`);
        recordCount += 1;
      }
      cursor = page.nextCursor;
    } while (cursor);
    appendText('\n]');
  }

  const { summary, pagedSections } = await callFunction('exportAccountSummary', {});
  const summaryFields = Object.entries(summary).map(
    ([name, value]) => `${JSON.stringify(name)}: ${JSON.stringify(value)}`,
  );
  appendText(`{\n${summaryFields.join(',\n')}`);
  for (const section of pagedSections) await writeSection(section);
  appendText('\n}\n');
}

/**
 * Downloads the account's server data and shares it as one JSON file (see docs/accounts.md).
 * `onProgress` receives `{ section, recordCount }`. If `signal` aborts, nothing is shared.
 */
export async function shareAccountExport({ drivers, callFunction }, { signal, onProgress }) {
  try {
    await drivers.sharing.shareStreamedFile({
      fileName: `cobblehop-${formatIsoDate(drivers.clock.getTimeMs())}.json`,
      mimeType: 'application/json',
      writeContent: (appendText) => writeExport({ callFunction, appendText, signal, onProgress }),
    });
  } catch (error) {
    if (signal.aborted) return;
    throw error instanceof Refusal ? error : new Refusal('export-failed', { cause: error.message });
  }
}
