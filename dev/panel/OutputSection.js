import { useStore } from 'zustand';

import { Section } from './controls.js';

const VISIBLE_ENTRY_COUNT = 12;

export function OutputSection({ outputLog, drivers }) {
  const entries = useStore(outputLog.store, (state) => state.entries);
  return (
    <Section title="Notifications, speech and haptics">
      {entries.length === 0 && <p>Nothing yet. Click a notification here to tap it.</p>}
      <ol>
        {entries
          .slice(-VISIBLE_ENTRY_COUNT)
          .reverse()
          .map((entry, index) => (
            <li key={index}>
              <b>{entry.kind}</b>
              {entry.kind === 'notification' ? (
                <button onClick={() => drivers.notifications.tapNotification(entry)}>
                  {entry.text}
                </button>
              ) : (
                <span>{entry.text}</span>
              )}
            </li>
          ))}
      </ol>
    </Section>
  );
}
