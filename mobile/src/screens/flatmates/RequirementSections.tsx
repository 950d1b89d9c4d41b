import { formatRupeeRange, type Requirement } from '@barsati/domain';
import type { ReactElement, ReactNode } from 'react';

import { LifestyleTagList } from '../../components/people/LifestyleTagList';
import { MatchCard } from '../../components/people/MatchCard';
import { HiddenPostNotice } from '../../components/safety/HiddenPostNotice';
import { ScamWarning } from '../../components/safety/ScamWarning';
import { Banner, Card, DetailRow, Text } from '../../components/ui';
import { useToday } from '../../hooks/clock';
import { usePublicProfile } from '../../hooks/profiles';
import { formatAge, formatLongDate, getFirstName } from '../../text/formats';
import { describeRequiredType, formatLocalities, formatMoveIn } from '../../text/requirementText';
import { AuthorHeader } from './AuthorHeader';
import { getMatchPost } from './getMatchPost';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}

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
  const author = usePublicProfile(requirement.userId);
  const { name = '', bio = '' } = author.profile ?? {};

  return (
    <>
      <AuthorHeader requirement={requirement} author={author} />
      {status === 'hidden' && <HiddenPostNotice reason={hiddenReason} />}
      {status === 'closed' && (
        <Banner
          icon="lock-closed-outline"
          title="Closed"
          message={isOwn ? 'Reopen it to appear in Flatmates' : 'No longer looking for this'}
        />
      )}
      {!isOwn && <MatchCard post={getMatchPost(requirement)} />}
      <Section title="Looking for">
        <DetailRow label="Type" value={describeRequiredType(requirement)} />
        <DetailRow label="Budget" value={formatRupeeRange(budgetMin, budgetMax)} />
        <DetailRow label="Move-in" value={formatMoveIn(requirement, today, formatLongDate)} />
        <DetailRow label="Localities" value={formatLocalities(requirement)} />
        <DetailRow label="Posted" value={formatAge(requirement.publishedAt)} />
      </Section>
      {isOwn && lifestyleTags.length > 0 && (
        <Section title="Habits">
          <LifestyleTagList tags={lifestyleTags} />
        </Section>
      )}
      {!isOwn && <ScamWarning text={`${note}\n${bio}`} onReport={onReport} />}
      {note !== '' && (
        <Section title="Note">
          <Text color="muted" selectable>
            {note}
          </Text>
        </Section>
      )}
      {bio !== '' && (
        <Section title={`About ${getFirstName(name)}`}>
          <Text color="muted" selectable>
            {bio}
          </Text>
        </Section>
      )}
    </>
  );
}
