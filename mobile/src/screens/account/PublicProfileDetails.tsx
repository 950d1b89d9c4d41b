import type { Profile } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LifestyleTagList } from '../../components/people/LifestyleTagList';
import { UserAvatar } from '../../components/people/UserAvatar';
import { SectionCard } from '../../components/SectionCard';
import { Card, Tag, Text } from '../../components/ui';
import { formatJoinedDate, joinDetails } from '../../text/formats';
import { GENDER_LABELS, OCCUPATION_LABELS } from '../../text/labels';
import { CONFIRMED_CONTACT_LABELS } from '../../text/profileText';

export function PublicProfileDetails({ profile }: { profile: Profile }): ReactElement {
  const { name, gender, occupation, city, bio, lifestyleTags, contactType, createdAt } = profile;
  return (
    <>
      <Card className="items-center gap-1">
        <UserAvatar profile={profile} size={96} className="my-2" />
        <Text role="heading" variant="title" className="max-w-full text-center">
          {name}
        </Text>
        <Text color="muted" className="text-center">
          {joinDetails([
            gender && GENDER_LABELS[gender].label,
            occupation && OCCUPATION_LABELS[occupation].label,
            city,
          ])}
        </Text>
        <View className="my-2 flex-row flex-wrap justify-center gap-1.5 self-stretch">
          <Tag icon="calendar-outline" label={formatJoinedDate(createdAt)} />
          <Tag
            tone="success"
            icon="checkmark-circle"
            label={CONFIRMED_CONTACT_LABELS[contactType]}
          />
        </View>
      </Card>
      {(bio !== '' || lifestyleTags.length > 0) && (
        <SectionCard title="About">
          {bio !== '' && <Text color="muted">{bio}</Text>}
          <LifestyleTagList tags={lifestyleTags} />
        </SectionCard>
      )}
    </>
  );
}
