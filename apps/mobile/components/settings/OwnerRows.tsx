import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/use-account';
import { NicknameSheet } from './NicknameSheet';

export function OwnerRows(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { nickname, areaName, email } = useAccount();
  const [renaming, setRenaming] = useState(false);
  return (
    <Section title={t('settings.account')} footnote={t('settings.signedInAs', { email })}>
      <RowGroup>
        <Row
          icon="person-outline"
          label={t('auth.nickname')}
          value={nickname ?? undefined}
          onPress={() => setRenaming(true)}
        />
        <Row
          icon="home-outline"
          label={t('settings.homeArea')}
          detail={areaName ?? undefined}
          onPress={() => navigate('HomeArea')}
        />
        <Row icon="ban-outline" label={t('settings.blocked')} onPress={() => navigate('Blocked')} />
      </RowGroup>
      {renaming && <NicknameSheet onClose={() => setRenaming(false)} />}
    </Section>
  );
}
