import { useUploadQueue } from '../../services/hooks/context.js';
import { isPendingUpload } from '../../services/platform/uploadQueue.js';

export const usePendingUploadCount = () =>
  useUploadQueue((state) => state.items.filter(isPendingUpload).length);
