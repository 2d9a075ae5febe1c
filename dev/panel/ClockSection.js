import { useEffect, useState } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { formatDateTime } from '../../i18n/format.js';
import { askLauncher } from '../askLauncher.js';
import { Section, useActionRunner } from './controls.js';

const SKIP_DURATIONS_MS = {
  '+15 min': 15 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+30 days': 30 * DAY_MS,
};

export function ClockSection({ clock, gps }) {
  const { runAction, errorText } = useActionRunner();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);

  useEffect(() => {
    const timerId = setInterval(() => setTimeMs(clock.getTimeMs()), 500);
    return () => clearInterval(timerId);
  }, [clock]);

  async function skipAhead(durationMs) {
    clock.advanceTo(clock.getTimeMs() + durationMs);
    await gps.emitCurrentPosition();
    await clock.syncWithServer();
  }

  async function openMultiplierWindow(factor) {
    await clock.syncWithServer();
    await askLauncher('/window', { factor });
  }

  return (
    <Section title="Clock" errorText={errorText}>
      <p>{formatDateTime(timeMs)}, for both the app and the server.</p>
      <div className="buttons">
        {Object.entries(SKIP_DURATIONS_MS).map(([title, durationMs]) => (
          <button key={title} onClick={() => runAction(() => skipAhead(durationMs))}>
            {title}
          </button>
        ))}
        {[1.5, 2].map((factor) => (
          <button key={factor} onClick={() => runAction(() => openMultiplierWindow(factor))}>
            Open a ×{factor} window
          </button>
        ))}
      </div>
    </Section>
  );
}
