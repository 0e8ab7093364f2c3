import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatsScreen } from '@/app/tabs/ChatsScreen';
import { MeScreen } from '@/app/tabs/MeScreen';
import { NearbyScreen } from '@/app/tabs/NearbyScreen';
import { WalksScreen } from '@/app/tabs/WalksScreen';
import { Icon } from '@/components/ui/Icon';
import { useBadges } from '@/hooks/use-badges';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { tick } from '@/lib/device/haptics';
import type { TabRoutes } from '@/lib/navigation/routes';
import { usePalette } from '@/theme/styles';

const Tabs = createBottomTabNavigator<TabRoutes>();
const ICONS = { Nearby: 'paw', Walks: 'map', Chats: 'chatbubbles', Me: 'person-circle' } as const;
const BAR_HEIGHT = 56;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { notices, requests, messages } = useBadges();
  const news = { Nearby: 0, Walks: notices, Chats: requests + messages, Me: 0 };
  useLiveUpdates();

  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: tick }}
      screenOptions={({ route: { name } }) => {
        const tab = t(`common.tabs.${name}`);
        const count = news[name];
        return {
          headerShown: false,
          title: tab,
          tabBarAccessibilityLabel: count > 0 ? t('common.tabWithNews', { tab, count }) : tab,
          tabBarBadge: count > 99 ? '99+' : count || undefined,
          tabBarBadgeStyle: { end: -10, color: colors.onAccent, fontWeight: '600' },
          tabBarInactiveTintColor: colors.secondary,
          tabBarLabelPosition: 'below-icon',
          // The bar's height is fixed, and Android would cut off a label that grew.
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
          tabBarStyle: { height: BAR_HEIGHT + bottom },
          tabBarIcon: ({ focused, color }) => (
            <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={25} color={color} />
          ),
        };
      }}
    >
      <Tabs.Screen name="Nearby" component={NearbyScreen} />
      <Tabs.Screen name="Walks" component={WalksScreen} />
      <Tabs.Screen name="Chats" component={ChatsScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
