import type { OwnDog } from '@buddy/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { DogAvatar } from '@/components/ui/DogAvatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCramped } from '@/theme/styles';
import { space } from '@/theme/tokens';
import { HiddenCallout } from './HiddenCallout';
import { ProofPill } from './ProofPill';

export function MyDogRow({ dog }: { dog: OwnDog }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const cramped = useCramped();
  const { id: dogId, name, proofStatus, proofNote } = dog;
  return (
    <View style={styles.row}>
      <View style={[styles.line, styles.buttons]}>
        <Touchable
          aria-label={`${t('editor.editTitle', { name })}, ${t(`editor.proof.status.${proofStatus}`)}`}
          onPress={() => navigate('DogEditor', { dogId })}
          style={[styles.line, styles.grow]}
        >
          {!cramped && <DogAvatar photo={dog.photos[0]} size={56} />}
          <View style={[styles.grow, styles.text]}>
            <Text variant="headline">{name}</Text>
            <ProofPill status={proofStatus} />
          </View>
          <Icon name="create-outline" size={22} tone="accent" />
        </Touchable>
        <IconButton
          icon="eye-outline"
          label={t('editor.myDogs.preview', { name })}
          onPress={() => navigate('DogDetail', { dogId })}
        />
      </View>
      {proofStatus === 'rejected' && proofNote !== '' && (
        <Callout tone="caution" text={t('editor.proof.note', { note: proofNote })} />
      )}
      {dog.hidden && <HiddenCallout dog={dog} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  buttons: { gap: space.sm, marginRight: -space.sm },
  grow: { flex: 1 },
  text: { gap: space.xs },
});
