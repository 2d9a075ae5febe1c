import { useEffect } from 'react';

import { logErrorAs } from '../services/diagnostics/log.js';
import { useDrivers, useRecorder } from '../services/hooks/context.js';

const isForegroundRecording = ({ status, source }) =>
  status === 'recording' && source === 'foreground';

/** Without background location permission, the automatic screen lock would stop the recording. */
export function useRecordingKeepAwake() {
  const { appState } = useDrivers();
  const isRequired = useRecorder(isForegroundRecording);

  useEffect(() => {
    if (!isRequired) return undefined;
    appState.setKeepAwake(true).catch(logErrorAs('keep-awake-failed'));
    return () => {
      appState.setKeepAwake(false).catch(logErrorAs('keep-awake-failed'));
    };
  }, [appState, isRequired]);
}
