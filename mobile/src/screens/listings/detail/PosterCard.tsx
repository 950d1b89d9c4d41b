import type { Listing, Profile } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCaption } from '../../../components/IconCaption';
import { AuthorLink } from '../../../components/people/AuthorLink';
import { Card } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/clock';
import { joinDetails } from '../../../text/formats';
import { POSTER_ROLE_LABELS } from '../../../text/labels';
import { CONFIRMED_CONTACT_LABELS } from '../../../text/profileText';
import { formatInlineAge } from './detailText';

export function PosterCard({ listing }: { listing: Listing }): ReactElement {
  const { ownerId, posterRole, status, confirmedAt } = listing;
  const currentTime = useCurrentTime();

  function describePoster(profile: Profile | undefined): string {
    return joinDetails([
      posterRole && POSTER_ROLE_LABELS[posterRole].label,
      profile && CONFIRMED_CONTACT_LABELS[profile.contactType],
    ]);
  }

  return (
    <Card className="gap-3">
      <AuthorLink userId={ownerId} describeAuthor={describePoster} />
      {status === 'active' && (
        <View className="border-t border-border pt-3">
          <IconCaption
            icon="time-outline"
            text={`The poster marked it available ${formatInlineAge(confirmedAt, currentTime)}`}
          />
        </View>
      )}
    </Card>
  );
}
