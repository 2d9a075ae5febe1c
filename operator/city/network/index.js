import { MODES } from '../../../functions/game/rules.js';
import { closeFragments } from './fragments.js';
import { mergeJunctions } from './junctions.js';
import { prepareTiles } from './packNetwork.js';
import { buildPathGraph, listOpenEdges } from './pathGraph.js';
import { createPathVisitor, listCobbleIds } from './paths.js';

/**
 * Does all the work on a StreetStore that needs no places. Returns the `edges` of the full graph,
 * the `cobbleIds` along them, and `packTiles(markers)`.
 */
export function prepareNetwork(streets) {
  const graph = buildPathGraph(streets);
  const allEdges = listOpenEdges(graph);
  for (const mode of MODES) closeFragments(graph, allEdges, mode);
  const openEdges = listOpenEdges(graph);
  return {
    edges: graph.edges,
    cobbleIds: listCobbleIds(createPathVisitor(graph.edges, streets.geometry)),
    packTiles:
      openEdges.length > 0 ? prepareTiles(mergeJunctions(graph, openEdges), openEdges) : () => [],
  };
}

/**
 * Derives the network for walking and cycling from a StreetStore, exact around `markers`. Returns
 * its `tiles`, each `{ bounds, text }`, its `cobbleIds`, and `forEachPath` (see paths.js).
 */
export function buildNetwork(streets, markers) {
  const { edges, cobbleIds, packTiles } = prepareNetwork(streets);
  return {
    tiles: packTiles(markers),
    cobbleIds,
    forEachPath: createPathVisitor(edges, streets.geometry),
  };
}
