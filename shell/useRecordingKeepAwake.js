import { useEffect } from 'react';

import { useDrivers, useRecorder } from '../services/hooks/context.js';

const isForegroundRecording = ({ status, source }) =>
  status === 'recording' && source === 'foreground';

/** Without background location permission, the automatic screen lock would stop the recording. */
export function useRecordingKeepAwake() {
  const { appState } = useDrivers();
  const isRequired = useRecorder(isForegroundRecording);

  useEffect(() => {
    if (!isRequired) return undefined;
    appState.setKeepAwake(true).catch(console.warn);
    return () => {
      appState.setKeepAwake(false).catch(console.warn);
    };
  }, [appState, isRequired]);
}
