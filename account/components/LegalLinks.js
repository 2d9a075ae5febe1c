import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { Text } from '../../ui/Text.js';
import { space, TOUCH } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';

/** Returns `{ title, subtitle, onPress }` for the privacy policy and the support contact. */
export function useLegalLinks() {
  const { drivers, uiEvents } = useServices();
  const { privacyPolicyUrl, supportContact, supportUrl } = drivers.appInfo;

  // A mailto: URL is rejected on a phone without a mail app.
  const createLink = (title, address, url) => ({
    title,
    subtitle: address,
    onPress: () =>
      drivers.appState
        .openUrl(url)
        .catch(() => uiEvents.showToast(t('No app on this phone opens {address}.', { address }))),
  });

  return [
    createLink(t('Privacy policy'), privacyPolicyUrl, privacyPolicyUrl),
    createLink(t('Contact support'), supportContact, supportUrl),
  ];
}

export function LegalLinks() {
  const links = useLegalLinks();
  return (
    <View style={styles.links}>
      {links.map(({ title, onPress }) => (
        <Touchable key={title} role="link" onPress={onPress} style={styles.link}>
          <Text variant="caption" color="link" isCentered>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: space.tight },
});
