import { Refusal } from '../../functions/game/refusals/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { createPersistedStore } from '../platform/persistedStore.js';
import { encodePhoto } from './encodePhoto.js';

/** The sentence for a failed photo change, including a native error that has no `reason`. */
export const describePhotoError = (error) => formatRefusal(error.reason ?? 'photo-change-failed');

/** Runs the system picker and passes each result to `savePhoto(placeId, jpegs)`. */
export async function createPhotoPicker(platform, savePhoto) {
  const { camera, images, appState } = platform.drivers;
  // Persisted, because Android can destroy the app while the camera is in the foreground.
  const store = await createPersistedStore(platform, 'photo-picker', { placeId: null });

  async function saveImage(placeId, uri) {
    await savePhoto(placeId, await encodePhoto(images, uri));
  }

  /** Adds or replaces the photo of `placeId` from `source`, 'camera' or 'gallery'. */
  async function addPhoto(placeId, source) {
    if (source === 'camera' && (await camera.requestPermission()) !== 'granted') {
      throw new Refusal('camera-denied');
    }
    store.setState({ placeId });
    const uri = await images.pickImage(source).finally(() => store.setState({ placeId: null }));
    if (uri) await saveImage(placeId, uri);
  }

  async function recoverInterruptedPick() {
    const { placeId } = store.getState();
    if (!placeId) return;
    try {
      const uri = await images.recoverImage();
      if (!uri) return;
      store.setState({ placeId: null });
      await saveImage(placeId, uri);
    } catch (error) {
      platform.uiEvents.showToast(describePhotoError(error), 'caution');
    }
  }

  recoverInterruptedPick();
  platform.addCleanup(appState.onActiveChange(recoverInterruptedPick));
  return { addPhoto };
}
