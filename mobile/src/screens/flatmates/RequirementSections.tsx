import { formatRupeeRange, type Requirement } from '@barsati/domain';
import type { ReactElement } from 'react';

import { AuthorLink } from '../../components/people/AuthorLink';
import { LifestyleTagList } from '../../components/people/LifestyleTagList';
import { MatchCard } from '../../components/people/MatchCard';
import { HiddenPostNotice } from '../../components/safety/HiddenPostNotice';
import { ScamWarning } from '../../components/safety/ScamWarning';
import { SectionCard } from '../../components/SectionCard';
import { Banner, DetailRow, Text } from '../../components/ui';
import { useToday } from '../../hooks/clock';
import { usePublicProfile } from '../../hooks/profiles';
import { formatAge, formatLongDate, getFirstName } from '../../text/formats';
import {
  describeAuthor,
  describeRequiredType,
  formatLocalities,
  formatMoveIn,
} from '../../text/requirementText';
import { getMatchPost } from './getMatchPost';

interface RequirementSectionsProps {
  requirement: Requirement;
  isOwn: boolean;
  onReport: () => void;
}

export function RequirementSections({
  requirement,
  isOwn,
  onReport,
}: RequirementSectionsProps): ReactElement {
  const { status, hiddenReason, budgetMin, budgetMax, lifestyleTags, note } = requirement;
  const today = useToday();
  const { name = '', bio = '' } = usePublicProfile(requirement.userId).profile ?? {};

  return (
    <>
      <AuthorLink
        userId={requirement.userId}
        size="large"
        describeAuthor={(profile) => describeAuthor(requirement, profile)}
      />
      {status === 'hidden' && <HiddenPostNotice reason={hiddenReason} />}
      {status === 'closed' && (
        <Banner
          icon="lock-closed-outline"
          title="Closed"
          message={isOwn ? 'Reopen it to appear in Flatmates' : 'No longer looking for this'}
        />
      )}
      {!isOwn && <MatchCard post={getMatchPost(requirement)} />}
      <SectionCard title="Looking for">
        <DetailRow label="Type" value={describeRequiredType(requirement)} />
        <DetailRow label="Budget" value={formatRupeeRange(budgetMin, budgetMax)} />
        <DetailRow label="Move-in" value={formatMoveIn(requirement, today, formatLongDate)} />
        <DetailRow label="Localities" value={formatLocalities(requirement)} />
        <DetailRow label="Posted" value={formatAge(requirement.publishedAt)} />
      </SectionCard>
      {isOwn && lifestyleTags.length > 0 && (
        <SectionCard title="Habits">
          <LifestyleTagList tags={lifestyleTags} />
        </SectionCard>
      )}
      {!isOwn && <ScamWarning text={`${note}\n${bio}`} onReport={onReport} />}
      {note !== '' && (
        <SectionCard title="Note">
          <Text color="muted" selectable>
            {note}
          </Text>
        </SectionCard>
      )}
      {bio !== '' && (
        <SectionCard title={`About ${getFirstName(name)}`}>
          <Text color="muted" selectable>
            {bio}
          </Text>
        </SectionCard>
      )}
    </>
  );
}
