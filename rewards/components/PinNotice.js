import { useState } from 'react';

import { MINUTE_MS } from '../../functions/game/rules.js';
import { formatTimeOfDay } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { useTimeMs } from '../../services/hooks/time.js';
import { Notice } from '../../ui/Notice.js';

const WARNING_ATTEMPT_COUNT = 3;

function LockNotice({ retryAt }) {
  const timeMs = useTimeMs();
  // On a device whose clock runs past the whole lock, the notice must still appear.
  const [isClockAhead] = useState(timeMs >= retryAt);
  if (timeMs >= retryAt && !isClockAhead) return null;
  const text = t('{explanation} Try again at {time}.', {
    explanation: formatRefusal('pin-locked'),
    // formatTimeOfDay drops the seconds, so the next minute is the first one after the lock.
    time: formatTimeOfDay(retryAt + MINUTE_MS),
  });
  return <Notice tone="danger" text={text} />;
}

/** Explains a lock or a wrong PIN in the `error` of openShift. Otherwise it shows `text`. */
export function PinNotice({ error, shop, mismatchText, text }) {
  if (!['wrong-pin-or-code', 'pin-locked'].includes(error?.reason))
    return <Notice tone="danger" text={text} />;
  const { retryAt, attemptsLeft } = error.details;
  if (retryAt) return <LockNotice retryAt={retryAt} />;

  const wrongPinText = shop
    ? t('That isn’t the PIN of {shop}.', { shop: shop.name })
    : mismatchText;
  const warning =
    attemptsLeft <= WARNING_ATTEMPT_COUNT &&
    t('{count, plural, one {# try} other {# tries}} left before PIN entry locks.', {
      count: attemptsLeft,
    });
  return <Notice tone="danger" text={[wrongPinText, warning].filter(Boolean).join(' ')} />;
}
