import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacedCode } from '../../functions/game/codes.js';
import { buildSharedProfile } from '../../functions/game/sharedProfile.js';
import { t } from '../../i18n/index.js';
import { useIsOnline, useProfile } from '../../services/hooks/context.js';
import { useToday } from '../../services/hooks/time.js';
import { useProfileField } from '../../services/hooks/useProfileField.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { RadioRow } from '../../ui/RadioRow.js';
import { Screen } from '../../ui/Screen.js';
import { Spinner } from '../../ui/Spinner.js';
import { Text } from '../../ui/Text.js';
import { colors, radius, space } from '../../ui/theme.js';
import { UnsavedPrivacyNotice } from '../../ui/UnsavedPrivacyNotice.js';
import { ChangeFriendCodeDialog } from '../components/ChangeFriendCodeDialog.js';
import { SharedProfile } from '../components/SharedProfile.js';
import { getAlwaysSharedText } from '../sharingText.js';

const getShareLevelOptions = () => [
  { value: 'level', title: t('Level only'), subtitle: t('No badges or statistics') },
  { value: 'badges', title: t('Level and badges'), subtitle: t('Adds the badges you’ve earned') },
  {
    value: 'full',
    title: t('Full statistics'),
    subtitle: t('Adds your totals, streaks and weekly challenges'),
  },
];

export function PrivacyScreen({ navigation }) {
  const profile = useProfile();
  const today = useToday();
  const isOnline = useIsOnline();
  const { value: shareLevel, isPending, hasFailed, saveValue } = useProfileField('shareLevel');
  const [isChangingCode, setIsChangingCode] = useState(false);

  return (
    <Screen title={t('Privacy')}>
      <OfflineNotice text={t('You’re offline. Changing what you share needs a connection.')} />
      {hasFailed && <UnsavedPrivacyNotice />}
      <Card title={t('Share with friends')} isList>
        <View role="radiogroup" aria-label={t('Share with friends')}>
          {getShareLevelOptions().map(({ value, title, subtitle }) => (
            <RadioRow
              key={value}
              isSelected={value === shareLevel}
              title={title}
              subtitle={subtitle}
              trailing={isPending && value === shareLevel && <Spinner label={t('Saving')} />}
              disabled={!isOnline}
              onPress={() => saveValue(value)}
            />
          ))}
        </View>
      </Card>
      <Text variant="caption" color="muted">
        {`${getAlwaysSharedText()} ${t('They never see your routes, position, photos or e-mail address.')}`}
      </Text>
      <View style={styles.preview}>
        <Text role="heading" aria-level={2} variant="label" color="muted" isCentered>
          {t('What a friend sees')}
        </Text>
        <SharedProfile sharedProfile={buildSharedProfile(profile, today)} />
      </View>
      <Card isList>
        <ListRow
          icon="block"
          iconColor={colors.muted}
          title={t('Blocked explorers')}
          onPress={() => navigation.navigate('BlockedExplorers')}
        />
        <ListRow
          icon="autorenew"
          iconColor={colors.muted}
          title={t('Change your friend code')}
          subtitle={spacedCode(profile.friendCode)}
          hasChevron={false}
          onPress={() => setIsChangingCode(true)}
        />
      </Card>
      {isChangingCode && <ChangeFriendCodeDialog onDismiss={() => setIsChangingCode(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: space.tight,
    padding: space.tight,
    borderRadius: radius.card + space.tight,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
