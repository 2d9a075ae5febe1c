const getEndKey = (point) => Math.round(point[0] * 8) * 4096 + Math.round(point[1] * 8);

/** The cosine of the turn from the end of `line` into the start of `next`. */
function getStraightness(line, next) {
  const previous = line.at(-2);
  const inX = next[0][0] - previous[0];
  const inY = next[0][1] - previous[1];
  const outX = next[1][0] - next[0][0];
  const outY = next[1][1] - next[0][1];
  return (inX * outX + inY * outY) / (Math.hypot(inX, inY) * Math.hypot(outX, outY) || 1);
}

/** Joins lines of `[x, y]` points that share an end, taking the straightest way at each junction. */
export function joinLines(lines) {
  const linesByEnd = new Map();
  function addEnd(line, point) {
    const key = getEndKey(point);
    if (linesByEnd.has(key)) linesByEnd.get(key).push(line);
    else linesByEnd.set(key, [line]);
  }
  for (const line of lines) {
    addEnd(line, line[0]);
    addEnd(line, line.at(-1));
  }
  const unusedLines = new Set(lines);

  function extendChain(chain) {
    for (;;) {
      const key = getEndKey(chain.at(-1));
      let best;
      for (const line of linesByEnd.get(key)) {
        if (!unusedLines.has(line)) continue;
        const points = getEndKey(line[0]) === key ? line : line.toReversed();
        const straightness = getStraightness(chain, points);
        if (!best || straightness > best.straightness) best = { line, points, straightness };
      }
      if (!best) return chain;
      unusedLines.delete(best.line);
      chain.push(...best.points.slice(1));
    }
  }

  const chains = [];
  for (const line of unusedLines) {
    unusedLines.delete(line);
    chains.push(extendChain(extendChain([...line]).reverse()));
  }
  return chains;
}
