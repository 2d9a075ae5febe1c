// `rank` runs from 1 to 5. Each sentence names what was compared, so an incomplete map keeps it true.

import { t } from '../index.js';

export const OLDEST_SENTENCES = {
  fountain: ({ rank, count }) =>
    t(
      'The {rank, plural, =1 {oldest} =2 {second-oldest} =3 {third-oldest} =4 {fourth-oldest} other {fifth-oldest}} of the {count} dated fountains on our map of this city.',
      { rank, count },
    ),
  church: ({ rank, count }) =>
    t(
      'The {rank, plural, =1 {oldest} =2 {second-oldest} =3 {third-oldest} =4 {fourth-oldest} other {fifth-oldest}} of the {count} dated churches on our map of this city.',
      { rank, count },
    ),
  statue: ({ rank, count }) =>
    t(
      'The {rank, plural, =1 {oldest} =2 {second-oldest} =3 {third-oldest} =4 {fourth-oldest} other {fifth-oldest}} of the {count} dated statues on our map of this city.',
      { rank, count },
    ),
  sculpture: ({ rank, count }) =>
    t(
      'The {rank, plural, =1 {oldest} =2 {second-oldest} =3 {third-oldest} =4 {fourth-oldest} other {fifth-oldest}} of the {count} dated sculptures on our map of this city.',
      { rank, count },
    ),
  memorial: ({ rank, count }) =>
    t(
      'The {rank, plural, =1 {oldest} =2 {second-oldest} =3 {third-oldest} =4 {fourth-oldest} other {fifth-oldest}} of the {count} dated monuments on our map of this city.',
      { rank, count },
    ),
  bridge: ({ rank, count }) =>
    t(
      'The {rank, plural, =1 {oldest} =2 {second-oldest} =3 {third-oldest} =4 {fourth-oldest} other {fifth-oldest}} of the {count} dated bridges on our map of this city.',
      { rank, count },
    ),
};

export const LARGEST_SENTENCES = {
  park: ({ rank, count }) =>
    t(
      'The {rank, plural, =1 {largest} =2 {second-largest} =3 {third-largest} =4 {fourth-largest} other {fifth-largest}} of the {count} parks fully outlined on our map of this city.',
      { rank, count },
    ),
  square: ({ rank, count }) =>
    t(
      'The {rank, plural, =1 {largest} =2 {second-largest} =3 {third-largest} =4 {fourth-largest} other {fifth-largest}} of the {count} squares fully outlined on our map of this city.',
      { rank, count },
    ),
};
