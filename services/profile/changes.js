const listFieldItems = (items, field) =>
  items.filter(({ kind, payload }) => kind === 'profile' && payload.field === field);

/** The queue item that holds the unsaved value of the profile's `field`, if there is one. */
export const findProfileChange = (items, field) => listFieldItems(items, field).at(-1);

/** Writes 'shareLevel' and 'dailyGoalKm' through the upload queue, so a change outlives its screen. */
export function createProfileChanges({ uid, drivers, uploadQueue }, { profile }) {
  const getItems = () => uploadQueue.store.getState().items;

  async function sendItem({ id, payload: { field, value } }) {
    // A kill during `saveField` can leave a superseded item.
    if (findProfileChange(getItems(), field).id !== id) return;
    await drivers.database.updateDocument(`profiles/${uid}`, { [field]: value });
    profile.patchDocument({ [field]: value });
  }

  async function saveField(field, value) {
    const supersededItems = listFieldItems(getItems(), field);
    // services/account/signedOutData.js recognises the item by this prefix.
    const id = `profile-${drivers.ids.createUuid()}`;
    await uploadQueue.addItem({ id, kind: 'profile', payload: { field, value } });
    await Promise.all(supersededItems.map((item) => uploadQueue.removeItem(item.id)));
  }

  uploadQueue.registerHandler('profile', { sendItem });
  return { saveField };
}
