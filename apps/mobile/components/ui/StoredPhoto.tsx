import { photosApi, type PhotoRef } from '@buddy/core';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { usePhotoSource } from '@/hooks/use-photo-source';
import { endpointUrl } from '@/lib/api/client';
import { usePalette } from '@/theme/styles';

interface Props extends Pick<ImageProps, 'style' | 'contentFit'> {
  photo: PhotoRef;
  /** `card` is the small square thumbnail. A `proof` is full size, and is never cached. */
  variant?: 'card' | 'full' | 'proof';
  /** Left out, the photo is decorative. */
  label?: string;
}

/** A photo from the server, over its blurred placeholder. */
export function StoredPhoto({
  photo,
  variant = 'card',
  label = '',
  contentFit = 'cover',
  style,
}: Props): ReactElement {
  const { objectKey: key, thumbhash } = photo;
  const { fill } = usePalette();
  const query = variant === 'card' ? { size: variant } : {};
  const source = usePhotoSource(endpointUrl(photosApi.download, { params: { key }, query }));
  return (
    <Image
      source={source}
      recyclingKey={key}
      placeholder={{ thumbhash }}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      cachePolicy={variant === 'proof' ? 'none' : 'memory-disk'}
      transition={150}
      draggable={false}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={[contentFit === 'cover' && { backgroundColor: fill }, style]}
    />
  );
}
