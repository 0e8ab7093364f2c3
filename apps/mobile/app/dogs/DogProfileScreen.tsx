import type { DogProfile, NearbyDog } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { HelloButton } from '@/components/chat/HelloButton';
import { ProfileHeading } from '@/components/dog-profile/ProfileHeading';
import { ProfilePending } from '@/components/dog-profile/ProfilePending';
import { ProfilePhotos } from '@/components/dog-profile/ProfilePhotos';
import { ProfileSections } from '@/components/dog-profile/ProfileSections';
import { ProfileTopBar } from '@/components/dog-profile/ProfileTopBar';
import { GonePage } from '@/components/safety/GonePage';
import { OwnerMenu } from '@/components/safety/OwnerMenu';
import type { Reportable } from '@/components/safety/SafetySheet';
import { BottomBar } from '@/components/ui/Page';
import { Bone } from '@/components/ui/Skeleton';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { Text } from '@/components/ui/Text';
import { useCachedCard, useDogProfile } from '@/hooks/use-dog-profile';
import { useLastKnown } from '@/hooks/use-last-known';
import { useScreenTitle } from '@/hooks/use-screen-title';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useColumnWidth } from '@/theme/styles';
import { space } from '@/theme/tokens';

function reportable(dog: DogProfile | NearbyDog): Reportable | undefined {
  if (!('standing' in dog)) return { subject: { targetUserId: dog.ownerId, targetDogId: dog.id } };
  if (dog.standing.state === 'own') return undefined;
  return { subject: { targetUserId: dog.owner.id, targetDogId: dog.id }, nickname: dog.owner.nickname };
}

export function DogProfileScreen({ route, navigation }: ScreenProps<'DogDetail'>): ReactElement {
  const { t } = useTranslation();
  const { dogId } = route.params;
  const query = useDogProfile(dogId);
  const card = useCachedCard(dogId);
  const profile = query.data;
  const dog = profile ?? card;
  const known = useLastKnown(dogId, dog);
  const about = known && reportable(known);
  useScreenTitle(dog?.name ?? '');

  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrolled.set(contentOffset.y));
  // Short enough to leave the name and the cautions above the fold.
  const photoHeight = Math.round(Math.min(useColumnWidth(), useWindowDimensions().height * 0.44));

  if (profile === null) {
    return <GonePage icon="paw-outline" title={t('dog.gone')} body={t('dog.goneBody')} about={about} />;
  }

  const photos = profile?.photos ?? (card && [card.photo]);
  const menu = about && <OwnerMenu look="overPhoto" {...about} />;

  return (
    <View style={styles.screen}>
      <ProfileTopBar name={dog?.name} scrolled={scrolled} photoHeight={photoHeight} menu={menu} />
      <Animated.ScrollView onScroll={onScroll} contentInsetAdjustmentBehavior="never">
        {dog && photos ? (
          <ProfilePhotos name={dog.name} photos={photos} height={photoHeight} />
        ) : (
          <Bone width="100%" height={photoHeight} />
        )}
        <View style={styles.body}>
          {dog && <ProfileHeading dog={dog} />}
          <StaleBanner query={query} />
          {profile ? (
            <ProfileSections dog={profile} onOpenDog={(id) => navigation.push('DogDetail', { dogId: id })} />
          ) : (
            <ProfilePending query={query} />
          )}
        </View>
      </Animated.ScrollView>
      {profile && (
        <BottomBar>
          {profile.standing.state === 'own' ? (
            <Text variant="footnote" tone="secondary" centered>
              {t('dog.preview', { name: profile.name })}
            </Text>
          ) : (
            <HelloButton dog={profile} />
          )}
        </BottomBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { gap: space.xl, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
});
