const getEndKey = ([x, y]) => Math.round(x * 8) * 4096 + Math.round(y * 8);

/** The cosine of the turn from the end of `line` into the start of `next`. */
function getStraightness(line, next) {
  const [[ax, ay], [bx, by], [cx, cy]] = [line.at(-2), next[0], next[1]];
  const dotProduct = (bx - ax) * (cx - bx) + (by - ay) * (cy - by);
  return dotProduct / (Math.hypot(bx - ax, by - ay) * Math.hypot(cx - bx, cy - by) || 1);
}

/** Joins lines of `[x, y]` points that share an end, taking the straightest way at each junction. */
export function joinLines(lines) {
  const linesByEnd = new Map();
  for (const line of lines) {
    for (const key of [getEndKey(line[0]), getEndKey(line.at(-1))]) {
      if (!linesByEnd.has(key)) linesByEnd.set(key, []);
      linesByEnd.get(key).push(line);
    }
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
