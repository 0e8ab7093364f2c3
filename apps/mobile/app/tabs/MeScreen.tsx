import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MyDogsSection } from '@/components/dog-editor/MyDogsSection';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { TabFrame } from '@/components/ui/TabFrame';
import { useAccount } from '@/hooks/use-account';

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { nickname, areaName, role } = useAccount();
  return (
    <TabFrame title={t('common.tabs.Me')}>
      <Page>
        <RowGroup>
          <Row icon="person-circle-outline" label={nickname ?? ''} detail={areaName ?? t('me.noArea')} />
        </RowGroup>
        <MyDogsSection />
        <RowGroup>
          <Row icon="settings-outline" label={t('me.settings')} onPress={() => navigate('Settings')} />
          {role === 'moderator' && (
            <Row icon="shield-outline" label={t('moderation.title')} onPress={() => navigate('Moderation')} />
          )}
        </RowGroup>
      </Page>
    </TabFrame>
  );
}
