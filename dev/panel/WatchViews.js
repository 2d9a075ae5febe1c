import { createContext, use } from 'react';

import { Icon } from '../../ui/Icon.js';
import { categories, colors, modes } from '../../ui/theme.js';

export const TranslationsContext = createContext(undefined);

/** One of the watch's own texts, in the language of the last snapshot. */
export const WatchText = ({ text }) => use(TranslationsContext)?.[text] ?? text;

/** `variant` is 'go', 'action' or undefined. */
export function WatchButton({ title, icon, variant, onPress }) {
  return (
    <button className="watch-button" data-variant={variant} onClick={onPress}>
      {icon && <Icon name={icon} color={variant === 'go' ? colors.ink : colors.text} />}
      <WatchText text={title} />
    </button>
  );
}

export function MessageView({ icon, title, text, onDismiss }) {
  return (
    <div className="watch-message" role="status">
      <Icon name={icon} size={36} color={colors.caution} />
      {title && (
        <h3>
          <WatchText text={title} />
        </h3>
      )}
      <span>
        <WatchText text={text} />
      </span>
      {onDismiss && <WatchButton title="OK" onPress={onDismiss} />}
    </div>
  );
}

export function DiscoveryView({ discovery: { name, category, points }, onDismiss }) {
  const { icon, color } = categories[category];
  return (
    <div className="watch-message watch-discovery" role="status">
      <Icon name={icon} size={36} color={color} />
      <h3>{name}</h3>
      <strong className="watch-points">{points}</strong>
      <WatchButton title="Keep exploring" variant="action" onPress={onDismiss} />
    </div>
  );
}

export function StartView({ summary, onCommand }) {
  return (
    <div className="watch-page">
      {summary ? (
        <div className="watch-heading">
          <small>{summary.title}</small>
          <h3 className="watch-points">{summary.points}</h3>
        </div>
      ) : (
        <div className="watch-heading">
          <small>Cobblehop</small>
          <h3>
            <WatchText text="Ready to explore?" />
          </h3>
        </div>
      )}
      <WatchButton
        title="Start walk"
        icon={modes.walk.icon}
        variant="go"
        onPress={() => onCommand('start-walk')}
      />
      <WatchButton
        title="Start ride"
        icon={modes.bike.icon}
        onPress={() => onCommand('start-ride')}
      />
    </div>
  );
}
