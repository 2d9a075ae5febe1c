/**
 * Turns "east,north east,north …" into positions. The grid counts ten-thousandths of a degree from
 * 48.1° N, 11.5° E, so "755,372" is Marienplatz and one step is 7 m east or 11 m north.
 */
export const trace = (points) =>
  points.split(/\s+/).map((point) => {
    const [east, north] = point.split(',').map(Number);
    return { lat: (481_000 + north) / 10_000, lon: (115_000 + east) / 10_000 };
  });
