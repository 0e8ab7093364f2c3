import type { Account } from '@buddy/core';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { ChatScreen } from '@/app/chat/ChatScreen';
import { DogProfileScreen } from '@/app/dogs/DogProfileScreen';
import { DogEditorScreen } from '@/app/dogs/DogEditorScreen';
import { ModerationScreen } from '@/app/moderation/ModerationScreen';
import { NoticeEditorScreen } from '@/app/notices/NoticeEditorScreen';
import { NoticeScreen } from '@/app/notices/NoticeScreen';
import { OnboardingScreen } from '@/app/onboarding/OnboardingScreen';
import { AboutScreen } from '@/app/settings/AboutScreen';
import { BlockedScreen } from '@/app/settings/BlockedScreen';
import { HomeAreaScreen } from '@/app/settings/HomeAreaScreen';
import { AccountSettingsScreen } from '@/app/settings/AccountSettingsScreen';
import { ConsoleShortcut } from '@/components/moderation/ConsoleShortcut';
import { SafetyHost } from '@/components/safety/SafetyHost';
import type { StackRoutes } from '@/lib/navigation/routes';
import { navigationThemes } from '@/theme/library-themes';
import { usePalette, useScheme } from '@/theme/styles';
import { linking, linkingBeforeOnboarding } from './linking';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();
const NO_HEADER = { headerShown: false };

/** Screens with a header name themselves, through `useScreenTitle`. */
export function RootNavigator({ account }: { account: Account | null }): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  return (
    <NavigationContainer
      theme={navigationThemes[useScheme()]}
      linking={account?.onboarded === false ? linkingBeforeOnboarding : linking}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <SafetyHost>
        <Stack.Navigator
          screenOptions={{
            title: '',
            headerTitleAlign: 'center',
            headerBackButtonDisplayMode: 'minimal',
            headerShadowVisible: false,
            headerStyle: { backgroundColor: colors.page },
            headerTintColor: colors.accent,
            headerTitleStyle: { color: colors.text, fontSize: 17, fontWeight: '600' },
          }}
        >
          {!account && <Stack.Screen name="Welcome" component={WelcomeScreen} options={NO_HEADER} />}
          {account?.onboarded === false && (
            <Stack.Screen
              name="Onboarding"
              component={OnboardingScreen}
              layout={({ children }) => <ConsoleShortcut>{children}</ConsoleShortcut>}
            />
          )}
          {account?.onboarded && (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} options={NO_HEADER} />
              <Stack.Screen name="DogDetail" component={DogProfileScreen} options={NO_HEADER} />
              <Stack.Screen name="DogEditor" component={DogEditorScreen} />
              <Stack.Screen name="Notice" component={NoticeScreen} />
              <Stack.Screen name="NoticeEditor" component={NoticeEditorScreen} />
              <Stack.Screen name="Chat" component={ChatScreen} />
              <Stack.Screen name="Settings" component={AccountSettingsScreen} />
              <Stack.Screen name="HomeArea" component={HomeAreaScreen} />
              <Stack.Screen name="Blocked" component={BlockedScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
            </>
          )}
          {account?.role === 'moderator' && <Stack.Screen name="Moderation" component={ModerationScreen} />}
        </Stack.Navigator>
      </SafetyHost>
    </NavigationContainer>
  );
}
