import './panel.css';

import { createRoot } from 'react-dom/client';

import { colors } from '../../ui/theme.js';
import { AccountsSection } from './AccountsSection.js';
import { ClockSection } from './ClockSection.js';
import { DeviceSection } from './DeviceSection.js';
import { MovementSection } from './MovementSection.js';
import { OutputSection } from './OutputSection.js';
import { WatchFace } from './WatchFace.js';

// An open dialog takes back the focus on every 'focus' event that reaches the document.
function exemptFromFocusTrap(element) {
  function handleFocus(event) {
    if (event.composedPath().includes(element)) event.stopPropagation();
  }
  window.addEventListener('focus', handleFocus, { capture: true });
}

/** Frames the app as a phone and renders the controls beside it. `devApi` is `window.cobblehop`. */
export function mountDevPanel(devApi) {
  const { documentElement, body } = document;
  documentElement.classList.add('has-dev-panel');
  for (const [name, color] of Object.entries(colors))
    documentElement.style.setProperty(`--${name}`, color);

  const container = Object.assign(document.createElement('aside'), {
    id: 'dev-panel',
    ariaLabel: 'Dev panel',
  });
  body.append(container);
  exemptFromFocusTrap(container);
  createRoot(container).render(
    <div className="sections">
      <MovementSection {...devApi} />
      <AccountsSection {...devApi} />
      <ClockSection {...devApi} />
      <WatchFace {...devApi} />
      <DeviceSection {...devApi} />
      <OutputSection {...devApi} />
    </div>,
  );
}
