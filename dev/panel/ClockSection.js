import { useEffect, useState } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { formatDateTime } from '../../i18n/format.js';
import { askLauncher } from '../askLauncher.js';
import { DeviceSelect, Section, useActionRunner } from './controls.js';

const SKIP_DURATIONS_MS = {
  '+15 min': 15 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+30 days': 30 * DAY_MS,
};

const PHONE_ERRORS_MS = {
  Right: 0,
  '2 minutes slow': -2 * MINUTE_MS,
  'A day slow': -DAY_MS,
  'An hour fast': HOUR_MS,
};

const RECEIVER_ERRORS_MS = {
  Right: 0,
  '5 minutes slow': -5 * MINUTE_MS,
  'An hour slow': -HOUR_MS,
  '1,024 weeks slow': -1024 * 7 * DAY_MS,
};

export function ClockSection({ clock, device, gps }) {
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
      <DeviceSelect
        device={device}
        field="phoneClockErrorMs"
        label="Phone’s time"
        options={PHONE_ERRORS_MS}
      />
      <DeviceSelect
        device={device}
        field="receiverClockErrorMs"
        label="Receiver’s time"
        options={RECEIVER_ERRORS_MS}
      />
    </Section>
  );
}
