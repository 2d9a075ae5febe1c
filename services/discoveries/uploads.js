/** Sends queued discoveries, and resolves them when their activity is scored first. */
export function registerDiscoveryUploads({
  uploadQueue,
  album,
  recorder,
  uiEvents,
  callFunction,
  addCleanup,
}) {
  async function sendItem({ id, title, payload }) {
    const { entry, ...input } = payload;
    try {
      album.addConfirmedDiscoveries([
        await callFunction('confirmDiscovery', { requestId: id, ...input }),
      ]);
    } catch (error) {
      if (error.passing === false)
        uiEvents.showToast(`${title} wasn’t confirmed. ${error.message}`, 'caution');
      throw error;
    }
  }

  // The submitActivity response is final for every discovery of that activity.
  async function resolveQueuedDiscoveries(activity, discoveryItems) {
    const isCredited = ({ placeId }) => activity.lines.some((line) => line.placeId === placeId);
    album.addConfirmedDiscoveries(
      discoveryItems.map(({ payload }) => payload.entry).filter(isCredited),
    );
    for (const { id } of discoveryItems) await uploadQueue.removeItem(id);
  }

  uploadQueue.registerHandler('discovery', { sendItem });
  addCleanup(recorder.onActivityScored(resolveQueuedDiscoveries));
}
