import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { StateView } from '@/components/ui/StateView';
import { useSafetySheet } from './SafetyHost';
import { ownerName, type Reportable } from './SafetySheet';

interface Props extends ComponentProps<typeof StateView> {
  /** Whose it was. Report is offered whatever made it go, so the offer says nothing about a block. */
  about?: Reportable;
}

/** Stands in for a dog, notice or chat that is no longer there. */
export function GonePage({ about, children, ...state }: Props): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const open = useSafetySheet();
  return (
    <Page>
      <StateView {...state}>
        <Button label={t('common.back')} onPress={goBack} />
        {about && (
          <Button
            kind="plain"
            label={t('safety.report.title', { name: ownerName(t, about) })}
            onPress={() => open({ ...about, firstStep: 'report' })}
          />
        )}
      </StateView>
      {children}
    </Page>
  );
}
