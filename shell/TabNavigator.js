import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { albumTabScreens } from '../album/screens/index.js';
import { useRelations } from '../friends/hooks/useRelations.js';
import { friendsTabScreens } from '../friends/screens/index.js';
import { t } from '../i18n/index.js';
import { mapTabScreens } from '../map/screens/index.js';
import { AchievementAnnouncer } from '../progress/components/AchievementAnnouncer.js';
import { progressTabScreens } from '../progress/screens/index.js';
import { rewardsTabScreens } from '../rewards/screens/index.js';
import { Icon } from '../ui/Icon.js';
import { colors, fonts } from '../ui/theme.js';
import { StackNavigator } from './StackNavigator.js';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 58;

const getTabs = () => [
  { name: 'MapTab', title: t('Map'), icon: 'map', screens: mapTabScreens },
  { name: 'AlbumTab', title: t('Album'), icon: 'photo-library', screens: albumTabScreens },
  { name: 'ProgressTab', title: t('Progress'), icon: 'insights', screens: progressTabScreens },
  { name: 'RewardsTab', title: t('Rewards'), icon: 'redeem', screens: rewardsTabScreens },
  { name: 'FriendsTab', title: t('Friends'), icon: 'group', screens: friendsTabScreens },
];

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  const badgeCountByTab = { FriendsTab: useRelations('incoming').data?.length };
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.link,
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarBadgeStyle: styles.badge,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };

  return (
    <>
      <Tab.Navigator screenOptions={screenOptions}>
        {getTabs().map(({ name, title, icon, screens }) => (
          <Tab.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarBadge: badgeCountByTab[name] || undefined,
              tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
            }}
          >
            {() => <StackNavigator screens={screens} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
      <AchievementAnnouncer />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { backgroundColor: colors.action, color: colors.text, fontFamily: fonts.medium },
  label: { fontFamily: fonts.medium, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
});
