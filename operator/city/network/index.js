import { MODES } from '../../../functions/game/rules.js';
import { closeFragments } from './fragments.js';
import { mergeJunctions } from './junctions.js';
import { packNetwork } from './packNetwork.js';
import { buildPathGraph, listOpenEdges } from './pathGraph.js';

/**
 * Derives the network for walking and cycling from a StreetStore, exact around `markers`. Returns
 * its `tiles`, each `{ bounds, text }`, and `forEachPath(visit)`, which passes every path in full
 * as `{ positions, access, fromNode, toNode }`.
 */
export function buildNetwork(streets, markers) {
  const graph = buildPathGraph(streets);
  const allEdges = listOpenEdges(graph);
  for (const mode of MODES) closeFragments(graph, allEdges, mode);
  const openEdges = listOpenEdges(graph);
  const getPath = (edge) => ({
    positions: graph.getEdgeLine(edge),
    access: graph.edges.accessFlags.get(edge),
    fromNode: graph.edges.fromNodes.get(edge),
    toNode: graph.edges.toNodes.get(edge),
  });
  return {
    tiles:
      openEdges.length > 0 ? packNetwork(mergeJunctions(graph, openEdges), openEdges, markers) : [],
    forEachPath: (visit) => openEdges.forEach((edge) => visit(getPath(edge))),
  };
}
