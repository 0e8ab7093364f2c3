import type { PhotoRef } from '@buddy/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { StoredPhoto } from '@/components/ui/StoredPhoto';

export interface Album {
  name: string;
  photos: PhotoRef[];
  index: number;
  onIndex: (index: number) => void;
}

interface Props {
  album: Album;
  size: { width: number; height: number };
  /** Given on the dog's page, where photos are cropped and a tap opens them whole. */
  onOpen?: () => void;
}

export function PhotoPager({ album: { name, photos, index, onIndex }, size, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const carousel = useRef<CarouselRef>(null);
  // A browser follows a drag with a click, which must not open the photo.
  const dragged = useRef(false);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: true });
  }, [index]);

  return (
    <Carousel
      ref={carousel}
      data={photos}
      keyExtractor={({ objectKey }) => objectKey}
      defaultIndex={index}
      loop={false}
      scrollEnabled={photos.length > 1}
      style={size}
      onSnapToItem={onIndex}
      onScrollStart={() => (dragged.current = true)}
      // Leaves vertical drags to the page.
      onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10]).failOffsetY([-20, 20])}
      renderItem={({ item, index: slide }) => {
        const words = { name, position: slide + 1, total: photos.length };
        if (!onOpen) {
          return (
            <StoredPhoto
              photo={item}
              variant="full"
              contentFit="contain"
              label={t('dog.photo', words)}
              style={styles.fill}
            />
          );
        }
        return (
          <Pressable
            role="button"
            aria-label={t('dog.openPhoto', words)}
            tabIndex={slide === index ? 0 : -1}
            onPressIn={() => (dragged.current = false)}
            onPress={() => !dragged.current && onOpen()}
            style={styles.fill}
          >
            <StoredPhoto photo={item} variant="full" style={styles.fill} />
          </Pressable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
