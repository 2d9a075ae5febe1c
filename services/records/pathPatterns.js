/** Returns a function that finds the first of `patterns` that matches a path, or else throws. */
export function createPatternFinder(patterns) {
  const expressions = patterns.map(
    (pattern) => new RegExp(`^${pattern.replaceAll('.', '\\.').replaceAll('*', '[^/]+')}$`),
  );

  return function findPattern(path) {
    const pattern = patterns.find((_, index) => expressions[index].test(path));
    if (!pattern) throw new Error(`No record schema is declared for the path "${path}".`);
    return pattern;
  };
}
