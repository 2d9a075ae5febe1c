import { z } from 'zod';

import { reportForm } from '../game/inputs/report.js';
import {
  category,
  cityListing,
  placeName,
  position,
  story,
  theme,
  timeMs,
} from '../game/records.js';
import { localDate } from './fields.js';

const place = z.object({
  id: z.string(),
  ...placeName.shape,
  category,
  ...position.shape,
  // Encoded polylines.
  outline: z.array(z.string()),
  ...story.shape,
  themes: z.array(theme).optional(),
  district: z.string().optional(),
  mergedRefs: z.array(z.string()),
  // The ids of the places that this one absorbed.
  formerIds: z.array(z.string()),
  cityIds: z.array(z.string()),
  // Retired by the operator, so that no import restores it.
  withdrawn: z.boolean(),
  retiredAt: timeMs.nullable(),
});

const mergedPlace = z.object({ mergedInto: z.string() });

const multiplierWindow = z.object({
  id: z.string(),
  cityId: z.string(),
  date: localDate,
  startsAt: timeMs,
  endsAt: timeMs,
  factor: z.number(),
  announcedAt: timeMs.nullable(),
});

export const cityRecords = {
  'directory/cities': z.object({ cities: z.record(z.string(), cityListing) }),
  // `tilesJson` and `text` are encoded by game/tiles.js.
  'cities/*': cityListing.extend({ tilesJson: z.string() }),
  'cities/*/tiles/*': z.object({ format: z.int(), text: z.string() }),
  'places/*': z.union([place, mergedPlace]),
  'placeReports/*': z.object({
    placeId: z.string(),
    placeName: z.string(),
    osmRef: z.string(),
    cityIds: z.array(z.string()),
    profileId: z.string(),
    problem: reportForm.shape.problem,
    note: z.string(),
    createdAt: timeMs,
  }),
  'multiplierWindows/*': multiplierWindow,
  // The id is the city's.
  'multiplierSchedules/*': z.object({ windows: z.array(multiplierWindow) }),
};
