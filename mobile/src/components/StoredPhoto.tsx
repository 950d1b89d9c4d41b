import type { PhotoSize } from '@barsati/domain';
import { memo, type ComponentProps, type ReactElement } from 'react';

import { useServices } from '../context/ServicesContext';
import { useIsOffline } from '../hooks/device';
import { Photo } from './ui';

interface StoredPhotoProps extends Omit<
  ComponentProps<typeof Photo>,
  'uri' | 'placeholderUri' | 'retryKey'
> {
  photoKey: string | null | undefined;
  size: PhotoSize;
}

/** An uploaded photo. The card size, which a list has usually cached, stands in for the full size. */
export const StoredPhoto = memo(function StoredPhoto({
  photoKey,
  size,
  ...photoProps
}: StoredPhotoProps): ReactElement {
  const { getUrl } = useServices().backend.photos;
  const isOffline = useIsOffline();
  if (!photoKey) return <Photo uri={null} {...photoProps} />;
  return (
    <Photo
      uri={getUrl(photoKey, size)}
      retryKey={isOffline ? 'offline' : 'online'}
      placeholderUri={size === 'full' ? getUrl(photoKey, 'card') : undefined}
      {...photoProps}
    />
  );
});
