import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { DeletionStatusScreen } from '../account/screens/DeletionStatusScreen.js';
import { accountScreens, onboardingScreens, signInScreens } from '../account/screens/index.js';
import { activityScreens } from '../activity/screens/index.js';
import { albumRootScreens } from '../album/screens/index.js';
import { friendsRootScreens } from '../friends/screens/index.js';
import { mapRootScreens } from '../map/screens/index.js';
import { partnerScreens, rewardsRootScreens } from '../rewards/screens/index.js';
import { useAccount, useProfile, useServices } from '../services/hooks/context.js';
import { colors } from '../ui/theme.js';
import { LaunchScreen } from './LaunchScreen.js';
import { StackNavigator } from './StackNavigator.js';
import { TabNavigator } from './TabNavigator.js';
import { useRecordingKeepAwake } from './useRecordingKeepAwake.js';
import { useServiceNavigation } from './useServiceNavigation.js';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.link,
    background: colors.screen,
    card: colors.bar,
    text: colors.text,
    border: colors.border,
  },
};

const SIGNED_OUT_SCREENS = { ...signInScreens, ...partnerScreens };
const SIGNED_IN_SCREENS = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...activityScreens,
  ...albumRootScreens,
  ...friendsRootScreens,
  ...mapRootScreens,
  ...rewardsRootScreens,
  ...partnerScreens,
};

function RootStack({ screens, ...containerProps }) {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      {...containerProps}
    >
      <StackNavigator screens={screens} />
    </NavigationContainer>
  );
}

function MainNavigator() {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useServiceNavigation(navigationRef, isReady);
  useRecordingKeepAwake();
  return (
    <RootStack ref={navigationRef} screens={SIGNED_IN_SCREENS} onReady={() => setIsReady(true)} />
  );
}

function SignedInNavigator() {
  return useProfile() ? <MainNavigator /> : <RootStack screens={onboardingScreens} />;
}

export function RootNavigator() {
  const account = useAccount();
  const { session } = useServices();
  const isAuthResolved = useStore(session.store, (state) => state.isAuthResolved);
  const { pendingRequest, outcome } = useStore(session.deletion.store);
  if (pendingRequest || outcome) return <DeletionStatusScreen />;
  if (account) return <SignedInNavigator />;
  return isAuthResolved ? <RootStack screens={SIGNED_OUT_SCREENS} /> : <LaunchScreen />;
}
