import assert from 'node:assert/strict';
import { test } from 'node:test';

import { markDay } from '../../../functions/game/streak.js';
import { buildMonthMarkings } from '../../../progress/calendarMarkings.js';
import { formatWeek, getNextMonth, getPreviousMonth } from '../../../progress/dates.js';

/** Returns the dates of January 2027 whose marking has `flag`. */
function listMarkedDates(activeDates, flag) {
  const activeDays = activeDates.reduce((days, date) => markDay(days, date, true), {});
  const markings = buildMonthMarkings(activeDays, '2027-01', '2027-01-20');
  return Object.keys(markings).filter((date) => markings[date][flag]);
}

test('the first and last days of a month can be marked active', () => {
  const dates = ['2027-01-01', '2027-01-31'];
  assert.deepEqual(listMarkedDates(dates, 'isActive'), dates);
});

test('a run of active days restarts on Monday', () => {
  const saturdayToMonday = ['2027-01-09', '2027-01-10', '2027-01-11'];
  assert.deepEqual(listMarkedDates(saturdayToMonday, 'isRunStart'), ['2027-01-09', '2027-01-11']);
});

test('a run of active days restarts on the first day of a month', () => {
  assert.deepEqual(listMarkedDates(['2026-12-31', '2027-01-01'], 'isRunStart'), ['2027-01-01']);
});

test('month stepping crosses a year boundary', () => {
  assert.deepEqual([getPreviousMonth('2027-01'), getNextMonth('2026-12')], ['2026-12', '2027-01']);
});

test('on a Sunday, the current week is the one that began on the previous Monday', () => {
  assert.equal(formatWeek('2027-01-04', '2027-01-10'), 'This week');
});

test('a week before the last is titled by its dates', () => {
  assert.equal(formatWeek('2026-12-28', '2027-01-20'), '28 Dec – 3 Jan');
});

test('the title of a week in an earlier year includes the year', () => {
  assert.equal(formatWeek('2026-12-21', '2027-01-20'), '21 – 27 Dec 2026');
});
