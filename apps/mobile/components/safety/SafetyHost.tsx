import { useNavigation } from '@react-navigation/native';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { SafetySheet, type SafetyCase } from './SafetySheet';

const OpenCase = createContext<(opened: SafetyCase) => void>(() => undefined);

export function useSafetySheet(): (opened: SafetyCase) => void {
  return use(OpenCase);
}

/**
 * Holds the Report and Block sheet above every screen. The row or page that opened it goes when the other
 * owner blocks or withdraws, and a half-written report must not go with it.
 */
export function SafetyHost({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const [opened, setOpened] = useState<SafetyCase | null>(null);

  function leaveTheirScreens(): void {
    setOpened(null);
    navigation.navigate('Tabs', undefined, { pop: true });
  }

  return (
    <OpenCase value={setOpened}>
      {children}
      {opened && <SafetySheet {...opened} onClose={() => setOpened(null)} onHidden={leaveTheirScreens} />}
    </OpenCase>
  );
}
