// The stack above the tabs. A screen's code first runs when it is opened.
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { draftKey } from '../domain/slips/keptDraft';
import type { StackRoutes } from '../hooks/routes';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { HowToPlayScreen } from '../screens/games/HowToPlayScreen';
import { AccountScreen } from '../screens/home/AccountScreen';
import { NewsScreen } from '../screens/home/NewsScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { OperatorInfoScreen } from '../screens/settings/OperatorInfoScreen';
import { RemindersScreen } from '../screens/settings/RemindersScreen';
import { ResponsiblePlayScreen } from '../screens/settings/ResponsiblePlayScreen';
import { SettingsOverviewScreen } from '../screens/settings/SettingsOverviewScreen';
import { HistoryScreen } from '../screens/winCheck/HistoryScreen';
import { ReceiptScreen } from '../screens/winCheck/ReceiptScreen';
import { holdSecondTap } from '../services/secondTap';
import { endToasts } from '../stores/toastStore';
import { PALETTE } from '../theme/tokens';
import { guardScreen, rootNavigation } from './guardScreen';
import { followLinks } from './links';
import { Tabs } from './Tabs';

// Takes hidden screens out of the keyboard's reach. Phones have it on already.
if (Platform.OS === 'web') enableScreens();

const { Navigator, Screen } = createStackNavigator<StackRoutes>();
const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: PALETTE.page, card: PALETTE.card },
};

export function Screens(): ReactElement {
  const reducedMotion = useReducedMotion();
  // The navigators' effects have run by now, so they are ready for a link.
  useEffect(followLinks, []);
  // The screens close when the data is deleted or another window takes it. Undo must end with them.
  useEffect(() => endToasts, []);
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onStateChange={holdSecondTap}
    >
      <Navigator
        screenLayout={guardScreen}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          // The library turns the swipe back off along with the animation.
          gestureEnabled: Platform.OS === 'ios',
          ...(reducedMotion && { animation: 'none' }),
        }}
      >
        <Screen name="Tabs" component={Tabs} />
        {/* One editor for each draft: opened again, as by a reminder, it comes to the top. */}
        <Screen
          name="Editor"
          getId={({ params }) => draftKey(params)}
          getComponent={() => EditorScreen}
        />
        <Screen name="HowToPlay" getComponent={() => HowToPlayScreen} />
        <Screen name="News" getComponent={() => NewsScreen} />
        <Screen name="Results" getComponent={() => ResultsScreen} />
        <Screen name="Receipt" getComponent={() => ReceiptScreen} />
        <Screen name="History" getComponent={() => HistoryScreen} />
        <Screen name="Account" getComponent={() => AccountScreen} />
        <Screen name="Settings" getComponent={() => SettingsOverviewScreen} />
        <Screen name="Reminders" getComponent={() => RemindersScreen} />
        <Screen name="ResponsiblePlay" getComponent={() => ResponsiblePlayScreen} />
        <Screen name="About" getComponent={() => OperatorInfoScreen} />
      </Navigator>
    </NavigationContainer>
  );
}
