import { inOrder, splitIntoSegments } from '../functions/game/movement/judge.js';
import { formatIsoDate } from '../i18n/format.js';
import { formatMode } from '../i18n/labels.js';

const TRACK_TYPES = { walk: 'walking', bike: 'cycling' };
const FILE_NAME_PARTS = { walk: 'walk', bike: 'ride' };

function formatTrackPoint({ t, lat, lon }) {
  // The GPX longitude range includes -180 and excludes 180.
  const longitude = lon === 180 ? -180 : lon;
  const time = new Date(t).toISOString();
  return `      <trkpt lat="${lat.toFixed(6)}" lon="${longitude.toFixed(6)}"><time>${time}</time></trkpt>`;
}

const formatSegment = (fixes) =>
  ['    <trkseg>', fixes.map(formatTrackPoint).join('\n'), '    </trkseg>'].join('\n');

/** Builds the GPX 1.1 argument of `sharing.shareFile`. It contains no user text, so nothing is escaped. */
export function buildGpxFile({ mode, startedAt }, fixes) {
  const date = formatIsoDate(startedAt);
  const time = new Date(startedAt).toTimeString().slice(0, 'hh:mm'.length);
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Cobblehop" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    `    <name>${formatMode(mode)}, ${date} ${time}</name>`,
    `    <type>${TRACK_TYPES[mode]}</type>`,
    ...splitIntoSegments(inOrder(fixes)).map(formatSegment),
    '  </trk>',
    '</gpx>',
  ];
  return {
    fileName: `cobblehop-${FILE_NAME_PARTS[mode]}-${date}-${time.replace(':', '')}.gpx`,
    mimeType: 'application/gpx+xml',
    text: `${lines.join('\n')}\n`,
  };
}
