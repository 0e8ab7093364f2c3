import type { PhotoRef } from '@buddy/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { StoredPhoto } from '@/components/ui/StoredPhoto';

const SWIPE_FROM_PX = 10;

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
  const mouseDownX = useRef<number | null>(null);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: true });
  }, [index]);

  // A swipe cancels a finger's press, but a mouse's drag still ends in a click.
  function openUnlessDragged({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    const moved = Math.abs(pageX - (mouseDownX.current ?? pageX));
    mouseDownX.current = null;
    if (moved > SWIPE_FROM_PX) return;
    onOpen?.();
  }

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
      // Leaves vertical drags to the page.
      onConfigurePanGesture={(pan) =>
        pan.activeOffsetX([-SWIPE_FROM_PX, SWIPE_FROM_PX]).failOffsetY([-20, 20])
      }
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
            onPointerDown={({ nativeEvent: { pointerType, pageX } }) =>
              (mouseDownX.current = pointerType === 'mouse' ? pageX : null)
            }
            onPress={openUnlessDragged}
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
