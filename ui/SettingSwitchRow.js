import { Switch } from 'react-native';

import { useAccount, useSetting } from '../services/hooks/context.js';
import { ListRow } from './ListRow.js';
import { colors } from './theme.js';

/** Toggles the boolean `settingName`. The whole row is the touch target of its native switch. */
export function SettingSwitchRow({ settingName, icon, title, subtitle }) {
  const { settings } = useAccount();
  const isEnabled = useSetting(settingName);
  const setEnabled = (value) => settings.setState({ [settingName]: value });

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      role="none"
      accessible={false}
      hasChevron={false}
      onPress={() => setEnabled(!isEnabled)}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={title}
          value={isEnabled}
          onValueChange={setEnabled}
          trackColor={{ false: colors.outline, true: colors.action }}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.text}
          activeThumbColor={colors.text}
        />
      }
    />
  );
}
