import { NOTICE_LIMITS } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

const SUBJECTS = ['home', 'email', 'dogs', 'proofs', 'notices', 'chats', 'services', 'deletion'] as const;

export function DataFacts(): ReactElement {
  const { t } = useTranslation();
  return (
    // Focusable, so that a keyboard can scroll a page that has no controls.
    <View tabIndex={0} style={styles.facts}>
      {SUBJECTS.map((subject) => (
        <Section key={subject} title={t(`settings.data.${subject}.title`)}>
          <Card>
            <Text variant="subhead">
              {t(`settings.data.${subject}.text`, { days: NOTICE_LIMITS.keptDays })}
            </Text>
          </Card>
        </Section>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.xl } });
