import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, space } from '@/theme/tokens';

interface Props {
  accepted: boolean;
  missing: boolean;
  onChange: (accepted: boolean) => void;
}

export function PledgeBox({ accepted, missing, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const emptyTone = missing ? 'danger' : 'secondary';
  return (
    <View style={styles.field}>
      <Touchable
        role="checkbox"
        aria-checked={accepted}
        onPress={() => onChange(!accepted)}
        style={styles.box}
      >
        <Icon
          name={accepted ? 'checkbox' : 'square-outline'}
          size={26}
          tone={accepted ? 'accent' : emptyTone}
        />
        <Text variant="subhead" style={styles.text}>
          {t('auth.pledge')}
        </Text>
      </Touchable>
      {missing && <FieldProblem>{t('auth.pledgeMissing')}</FieldProblem>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { minHeight: sizes.target, flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
});
