import type { Listing } from '@barsati/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveButton } from '../../../components/listings/SaveButton';
import { Screen } from '../../../components/ui';
import { PhotoCarousel } from './PhotoCarousel';
import { ShareButton } from './ShareButton';
import { TOP_BAR_HEIGHT, TopBar } from './TopBar';

export const PHOTO_ASPECT_RATIO = 7 / 5;
/** The content's rounded top edge covers this much of the photo. */
export const CONTENT_OVERLAP = 28;

interface ListingLayoutProps {
  listing: Listing;
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolls `children` under the listing's photos, with the top buttons fixed above both. */
export function ListingLayout({ listing, footer, children }: ListingLayoutProps): ReactElement {
  const { id, title, photos, status } = listing;
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isBarOverPhoto, setIsBarOverPhoto] = useState(true);
  const photoHeight = Math.round(width / PHOTO_ASPECT_RATIO);
  const opaqueBarOffset = photoHeight - CONTENT_OVERLAP - TOP_BAR_HEIGHT;

  const actions = (
    <>
      {status === 'active' && <ShareButton listing={listing} />}
      {status !== 'hidden' && <SaveButton listingId={id} />}
    </>
  );

  return (
    <Screen
      isFullBleed
      header={<TopBar title={title} isOverPhoto={isBarOverPhoto} actions={actions} />}
      footer={footer}
    >
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsBarOverPhoto(nativeEvent.contentOffset.y < opaqueBarOffset)
        }
      >
        <PhotoCarousel
          // An edit of the photos returns to the cover.
          key={photos.join()}
          photoKeys={photos}
          width={width}
          height={photoHeight + insets.top}
        />
        <View
          className="gap-3 rounded-t-sheet bg-background px-4 pb-4 pt-5"
          style={{ marginTop: -CONTENT_OVERLAP }}
        >
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
