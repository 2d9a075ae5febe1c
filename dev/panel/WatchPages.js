import { useEffect, useState } from 'react';

import { formatStopwatch } from '../../i18n/format.js';
import { Icon } from '../../ui/Icon.js';
import { categories } from '../../ui/theme.js';
import { WatchButton, WatchText } from './WatchViews.js';

const PAGE_NAMES = ['Controls', 'Live', 'Targets'];

function ActivityHeader({ snapshot: { state, sentAt, activity }, clock }) {
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);
  useEffect(() => {
    const timerId = setInterval(() => setTimeMs(clock.getTimeMs()), 250);
    return () => clearInterval(timerId);
  }, [clock]);

  const isPaused = state === 'paused';
  const warningText = isPaused ? 'Paused' : activity.notice;
  const snapshotAgeMs = isPaused ? 0 : Math.max(0, timeMs - sentAt);
  return (
    <div className="watch-heading">
      <small className={warningText ? 'watch-warning' : 'watch-recording'}>
        <WatchText text={warningText ?? (activity.mode === 'bike' ? 'Riding' : 'Walking')} />
      </small>
      <span role="timer">{formatStopwatch(activity.elapsedMs + snapshotAgeMs)}</span>
    </div>
  );
}

function StatRow({ label, value, unit, className }) {
  return (
    <div className="watch-stat" role="group" aria-label={`${label}: ${value} ${unit}`}>
      <strong className={className}>{value}</strong> <small>{unit}</small>
    </div>
  );
}

function LivePage({ activity: { distance, pace, points } }) {
  return (
    <div>
      <StatRow {...distance} />
      <StatRow {...pace} />
      <StatRow {...points} className="watch-points" />
    </div>
  );
}

function ControlsPage({ isPaused, onCommand }) {
  return (
    <>
      {isPaused ? (
        <WatchButton
          title="Resume"
          icon="play-arrow"
          variant="go"
          onPress={() => onCommand('resume')}
        />
      ) : (
        <WatchButton title="Pause" icon="pause" onPress={() => onCommand('pause')} />
      )}
      <WatchButton
        title="Finish"
        icon="flag"
        variant="action"
        onPress={() => onCommand('finish')}
      />
    </>
  );
}

function TargetRow({ target: { category, label, distance, bearingDeg, direction } }) {
  const color = categories[category]?.color;
  return (
    <div className="watch-target" role="group" aria-label={`${label}, ${distance} ${direction}`}>
      <div>
        <strong>{distance}</strong>
        <small>{label}</small>
      </div>
      <span role="img" aria-label={`Bearing ${bearingDeg}°`} style={{ rotate: `${bearingDeg}deg` }}>
        <Icon name="navigation" size={26} color={color} />
      </span>
    </div>
  );
}

function TargetsPage({ targets }) {
  if (targets.length === 0)
    return (
      <span className="watch-message">
        <WatchText text="No undiscovered places nearby." />
      </span>
    );
  return (
    <div className="watch-targets">
      <small>
        <WatchText text="Nearby · north is up" />
      </small>
      {targets.map((target, index) => (
        <TargetRow key={index} target={target} />
      ))}
    </div>
  );
}

export function ActivityPager({ snapshot, clock, onCommand }) {
  const [pageName, setPageName] = useState('Live');
  const { state, activity } = snapshot;

  return (
    <>
      <div className="watch-page" role="tabpanel" aria-label={pageName}>
        {pageName !== 'Targets' && <ActivityHeader snapshot={snapshot} clock={clock} />}
        {pageName === 'Controls' && (
          <ControlsPage isPaused={state === 'paused'} onCommand={onCommand} />
        )}
        {pageName === 'Live' && <LivePage activity={activity} />}
        {pageName === 'Targets' && <TargetsPage targets={activity.targets} />}
      </div>
      <div role="tablist" aria-label="Watch pages">
        {PAGE_NAMES.map((name) => (
          <button
            key={name}
            role="tab"
            aria-selected={name === pageName}
            onClick={() => setPageName(name)}
          >
            {name}
          </button>
        ))}
      </div>
    </>
  );
}
