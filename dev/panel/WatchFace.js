import './watchFace.css';

import { useState } from 'react';
import { useStore } from 'zustand';

import { createWatchApp } from '../simulator/watchApp.js';
import { Section } from './controls.js';
import { ActivityPager } from './WatchPages.js';
import { DiscoveryView, MessageView, StartView, TranslationsContext } from './WatchViews.js';

function WatchScreen({ watchApp: { store, sendCommand }, isInRange, clock }) {
  const { snapshot, refusal, newDiscovery } = useStore(store);

  if (!isInRange || !snapshot)
    return (
      <MessageView
        icon="mobile-off"
        title="Phone out of reach"
        text="Keep your phone close. It does the recording."
      />
    );
  if (snapshot.state === 'signed-out')
    return <MessageView icon="person" text="Sign in to Cobblehop on your phone." />;
  if (refusal)
    return (
      <MessageView
        icon="smartphone"
        text={refusal.text}
        onDismiss={() => store.setState({ refusal: null })}
      />
    );
  if (newDiscovery)
    return (
      <DiscoveryView
        discovery={newDiscovery}
        onDismiss={() => store.setState({ newDiscovery: null })}
      />
    );
  if (snapshot.activity)
    return <ActivityPager snapshot={snapshot} clock={clock} onCommand={sendCommand} />;
  return <StartView summary={snapshot.summary} onCommand={sendCommand} />;
}

export function WatchFace({ drivers, clock, outputLog }) {
  const { transport } = drivers.watch;
  const [watchApp] = useState(() => createWatchApp({ transport, clock, outputLog }));
  const isInRange = useStore(transport.store, (state) => state.isInRange);
  const translations = useStore(watchApp.store, (state) => state.snapshot?.translations);

  return (
    <Section title="Watch">
      <div id="watch-face">
        <TranslationsContext value={translations}>
          <WatchScreen watchApp={watchApp} isInRange={isInRange} clock={clock} />
        </TranslationsContext>
      </div>
      <label>
        Phone in range
        <input
          type="checkbox"
          checked={isInRange}
          onChange={(event) => transport.setInRange(event.target.checked)}
        />
      </label>
    </Section>
  );
}
