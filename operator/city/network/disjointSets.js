/** Union-find over the items 0 to `count - 1`. */
export function createDisjointSets(count) {
  const parents = new Int32Array(count).map((_, item) => item);

  function findRoot(start) {
    let item = start;
    while (parents[item] !== item) item = parents[item] = parents[parents[item]];
    return item;
  }

  return {
    findRoot,
    attachRoot(root, parentRoot) {
      parents[root] = parentRoot;
    },
    listRoots: () => parents.map((_, item) => findRoot(item)),
  };
}
