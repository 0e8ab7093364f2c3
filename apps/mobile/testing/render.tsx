import { accountApi } from '@buddy/core';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { linking } from '@/app/navigation/linking';
import { createQueryClient } from '@/lib/cache/account-cache';
import { keyOf } from '@/lib/cache/queries';
import { useSession } from '@/stores/session';
import { paperThemes } from '@/theme/library-themes';
import { anAccount } from './samples';

const Stack = createNativeStackNavigator();
const Blank = () => null;
const clients = [];

afterEach(() => {
  // Runs after the tree has unmounted, which is when the cache starts its expiry timers.
  for (const client of clients.splice(0)) setImmediate(() => client.clear());
});

/** Renders a screen (or `() => <Part />`) for a signed-in owner, among blank stand-ins for the other routes. */
export function renderScreen(Screen, { params, account = anAccount(), client = createQueryClient() } = {}) {
  clients.push(client);
  client.setDefaultOptions({
    ...client.getDefaultOptions(),
    mutations: { networkMode: 'always', gcTime: Infinity },
  });
  useSession.setState({ token: account && 'test-token', accountId: account?.id ?? null, ending: null });
  if (account) client.setQueryData(keyOf(accountApi.read), account);

  const navigation = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <PaperProvider theme={paperThemes.light}>
        <QueryClientProvider client={client}>
          <NavigationContainer
            ref={navigation}
            initialState={{ routes: [{ name: 'Tabs' }, { name: 'UnderTest', params }] }}
          >
            <Stack.Navigator>
              <Stack.Screen name="UnderTest" component={Screen} />
              {Object.keys(linking.config.screens).map((name) => (
                <Stack.Screen key={name} name={name} component={Blank} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </PaperProvider>
    </GestureHandlerRootView>,
  );
  return { client, navigation };
}
