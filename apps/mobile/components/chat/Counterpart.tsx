import type { DogRef, Owner } from '@buddy/core';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DogAvatar } from '@/components/ui/DogAvatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, space } from '@/theme/tokens';

interface Sides {
  owner: Owner | null;
  dog: DogRef | null;
}

/** "Ken & Sora", or as much of that as is left. */
export function counterpartName({ owner, dog }: Sides, t: TFunction): string {
  if (!owner) return t('chat.deletedUser');
  return dog ? t('chat.pair', { owner: owner.nickname, dog: dog.name }) : owner.nickname;
}

interface Props extends Sides {
  detail?: string;
  avatarSize?: number;
}

/** The other side of a request or a chat. A tap opens their dog's page. */
export function Counterpart({ owner, dog, detail, avatarSize }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = (
    <>
      <DogAvatar photo={dog?.photo} size={avatarSize} />
      <View style={styles.words}>
        <Text variant="headline" numberOfLines={detail ? 2 : 1}>
          {counterpartName({ owner, dog }, t)}
        </Text>
        {detail ? (
          <Text variant="footnote" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!dog) return <View style={styles.counterpart}>{content}</View>;
  return (
    <Touchable
      accessibilityHint={t('chat.opensDog', { name: dog.name })}
      onPress={() => navigation.navigate('DogDetail', { dogId: dog.id })}
      style={styles.counterpart}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counterpart: {
    flexShrink: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flexShrink: 1 },
});
