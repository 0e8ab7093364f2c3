import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataCredits } from '@/components/settings/DataCredits';
import { DataFacts } from '@/components/settings/DataFacts';
import { PledgeText } from '@/components/settings/PledgeText';
import { Page } from '@/components/ui/Page';
import { useScreenTitle } from '@/hooks/use-screen-title';
import type { ScreenProps } from '@/lib/navigation/routes';

const CONTENTS = { pledge: PledgeText, data: DataFacts, credits: DataCredits };

export function AboutScreen({ route }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  // A typed address can name any topic.
  const topic = Object.hasOwn(CONTENTS, route.params.topic) ? route.params.topic : 'data';
  const Content = CONTENTS[topic];
  useScreenTitle(t(`settings.${topic}.title`));
  return (
    <Page>
      <Content />
    </Page>
  );
}
