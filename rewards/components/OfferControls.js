import { View } from 'react-native';

import { formatError, formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { Card } from '../../ui/Card.js';
import { Notice } from '../../ui/Notice.js';
import { Row } from '../../ui/Row.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { useShiftMutation } from '../hooks/useShift.js';
import { formatAvailability } from './OfferRow.js';

/** By the offer's status. Each of `actions` is a button's title and the status that it sets. */
function getStatusViews() {
  const pause = { title: t('Pause offer'), status: 'paused' };
  const resume = { title: t('Put back on sale'), status: 'available' };
  const markSoldOut = { title: t('Sold out today'), status: 'sold-out-today' };
  const returnHint = t('Back on sale at midnight.');
  return {
    available: { tag: t('On sale'), color: 'goText', actions: [markSoldOut, pause] },
    'sold-out-today': {
      tag: t('Sold out today'),
      color: 'caution',
      hint: returnHint,
      actions: [resume, pause],
    },
    capped: { tag: t('Daily limit reached'), color: 'caution', hint: returnHint, actions: [pause] },
    paused: { tag: t('Paused'), hint: t('Vouchers already issued stay valid.'), actions: [resume] },
    'paused-by-operator': { tag: t('Paused'), hint: formatRefusal('offer-paused-by-operator') },
    'sold-out': { tag: t('Sold out'), hint: t('Ask the Cobblehop team to add stock.') },
    ended: { tag: t('Ended') },
  };
}

/** One of the shop's own offers, from getShopOverview. `onChange` receives the changed offer. */
export function OfferControls({ offer, shiftToken, onChange }) {
  const { mutate, isPending, variables, error } = useShiftMutation('setOfferStatus');
  const { tag, color, hint, actions } = getStatusViews()[offer.status];
  const capText =
    offer.dailyCap &&
    t('{count, number} of {cap, number} today', { count: offer.todayCount, cap: offer.dailyCap });
  const setStatus = (status) =>
    mutate({ shiftToken, offerId: offer.id, status }, { onSuccess: onChange });

  return (
    <Card role="group" aria-label={offer.title}>
      <View>
        <Text variant="section">{offer.title}</Text>
        <Text variant="caption" color="muted">
          {[formatPoints(offer.cost), formatAvailability(offer), capText]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <Row isWrapping gap={space.tight} aria-live="polite">
        <Tag title={tag} color={color} />
        {hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </Row>
      <Notice tone="danger" text={formatError(error)} />
      {actions && (
        <ButtonRow>
          {actions.map(({ title, status }) => (
            <Button
              key={status}
              title={title}
              variant="secondary"
              isCompact
              isLoading={isPending && variables.status === status}
              disabled={isPending}
              onPress={() => setStatus(status)}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}
