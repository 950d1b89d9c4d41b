import type { Listing } from '@barsati/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconCaption } from '../../../components/IconCaption';
import { RentGuideCard } from '../../../components/listings/RentGuideCard';
import { LifestyleTagList } from '../../../components/people/LifestyleTagList';
import { MatchCard } from '../../../components/people/MatchCard';
import { ReportSheet } from '../../../components/safety/ReportSheet';
import { ScamWarning } from '../../../components/safety/ScamWarning';
import { SectionCard } from '../../../components/SectionCard';
import { Button, DetailRow, Tag, Text } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/clock';
import { formatExclusiveGender } from '../../../text/labels';
import { describeLocation } from '../../../text/listingText';
import { AmenitiesSection } from './AmenitiesSection';
import { CostSection } from './CostSection';
import { DescriptionSection } from './DescriptionSection';
import { describeTerms, formatInlineAge } from './detailText';
import { KeyFacts } from './KeyFacts';
import { LocationSection } from './LocationSection';
import { PosterCard } from './PosterCard';
import { StatusNotice } from './StatusNotice';

interface ListingSectionsProps {
  listing: Listing;
  isOwn: boolean;
}

function ListingHeading({ listing }: { listing: Listing }): ReactElement {
  const { title, publishedAt, preferredGender } = listing;
  const age = formatInlineAge(publishedAt, useCurrentTime());
  return (
    <View className="gap-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <IconCaption icon="location-outline" text={`${describeLocation(listing)} · Posted ${age}`} />
      {preferredGender !== 'any' && (
        <Tag
          tone="warning"
          label={formatExclusiveGender(preferredGender)}
          className="mt-1 self-start"
        />
      )}
    </View>
  );
}

function LifestyleSection({ listing, isOwn }: ListingSectionsProps): ReactElement | null {
  const { lifestylePrefs: tags, rent } = listing;
  if (tags.length === 0) return null;
  if (!isOwn) return <MatchCard post={{ tags, budget: { min: rent, max: rent } }} />;
  return (
    <SectionCard title="Lifestyle preferences">
      <LifestyleTagList tags={tags} />
    </SectionCard>
  );
}

export function ListingSections({ listing, isOwn }: ListingSectionsProps): ReactElement {
  const { id, title, description, rent, amenities } = listing;
  const [isReportOpen, setIsReportOpen] = useState(false);
  const openReport = (): void => setIsReportOpen(true);

  return (
    <>
      <ListingHeading listing={listing} />
      <StatusNotice listing={listing} isOwn={isOwn} />
      <KeyFacts listing={listing} />
      <CostSection listing={listing} />
      <PosterCard listing={listing} />
      <DescriptionSection description={description} />
      {!isOwn && <ScamWarning text={`${title}\n${description}`} onReport={openReport} />}
      <SectionCard title="Good to know">
        {describeTerms(listing).map((term) => (
          <DetailRow key={term.label} {...term} />
        ))}
      </SectionCard>
      <AmenitiesSection amenities={amenities} />
      <LifestyleSection listing={listing} isOwn={isOwn} />
      <RentGuideCard subject={listing} rent={rent} excludedListingId={id} />
      <LocationSection listing={listing} />
      {!isOwn && (
        <Button
          label="Report this listing"
          icon="flag-outline"
          variant="text"
          size="small"
          onPress={openReport}
        />
      )}
      <ReportSheet
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
        target={{ targetType: 'listing', targetId: id }}
      />
    </>
  );
}
