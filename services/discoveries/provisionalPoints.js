/** The device's estimate of the current activity's points: distance plus discoveries. */
export function getProvisionalPoints({ recorder, discoveries }) {
  const { id, distancePoints = 0 } = recorder.store.getState();
  return discoveries.listForActivity(id).reduce((sum, { points }) => sum + points, distancePoints);
}
