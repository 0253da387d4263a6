// The root: nothing but the age gate shows until it has been confirmed.
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from './components/frame/AppFrame';
import { SecondTapGuard } from './components/frame/SecondTapGuard';
import { useAppStart } from './hooks/useAppStart';
import { I18nProvider } from './hooks/useI18n';
import { Screens } from './navigation/Screens';
import { AgeGateScreen } from './screens/gate/AgeGateScreen';
import { OtherWindowScreen } from './screens/gate/OtherWindowScreen';
import { usePreferences } from './stores/appStores';

void SplashScreen.preventAutoHideAsync();

function Admitted(): ReactElement {
  return usePreferences((state) => state.ageConfirmed) ? <Screens /> : <AgeGateScreen />;
}

export function LotteryApp(): ReactElement {
  const phase = useAppStart();
  useEffect(() => void (phase !== 'starting' && SplashScreen.hideAsync()), [phase]);
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {phase !== 'starting' && (
          <I18nProvider>
            <SecondTapGuard>
              <AppFrame>{phase === 'ready' ? <Admitted /> : <OtherWindowScreen />}</AppFrame>
            </SecondTapGuard>
          </I18nProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
