import {
  computeMatchFactors,
  formatRupees,
  getPropertyNoun,
  type MatchPost,
  type MatchViewer,
  type Profile,
  type Requirement,
} from '@barsati/domain';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';

import { formatCount, formatLongDate, formatShortDate } from './formats';
import { GENDER_LABELS, OCCUPANCY_LABELS, OCCUPATION_LABELS, PROPERTY_TYPE_LABELS } from './labels';

/** "Woman, student". The occupation "Other" is left out, so the result can be empty. */
export function describeAuthor(
  { gender }: Pick<Requirement, 'gender'>,
  profile: Pick<Profile, 'occupation'> | undefined,
): string {
  const genderLabel = gender === null ? '' : GENDER_LABELS[gender].label;
  const occupation = profile?.occupation ?? 'other';
  if (occupation === 'other') return genderLabel;
  const occupationLabel = OCCUPATION_LABELS[occupation].label;
  return gender === null ? occupationLabel : `${genderLabel}, ${occupationLabel.toLowerCase()}`;
}

/** "Wants a PG near BTM Layout, Jayanagar" */
export function describeRequirement(requirement: Requirement): string {
  return `Wants ${getPropertyNoun(requirement.propertyType)} near ${formatLocalities(requirement)}`;
}

/** "PG, shared" */
export function describeRequiredType({ propertyType, occupancy }: Requirement): string {
  const type = propertyType === null ? 'Any type' : PROPERTY_TYPE_LABELS[propertyType].label;
  return occupancy === null ? type : `${type}, ${OCCUPANCY_LABELS[occupancy].label.toLowerCase()}`;
}

export function formatLocalities({ localities }: Requirement): string {
  return localities.map(({ name }) => name).join(', ');
}

/** An active requirement whose date has come reads "Now". A date a year or more away has its year. */
export function formatMoveIn(
  { status, moveInDate }: Pick<Requirement, 'status' | 'moveInDate'>,
  today: string,
  formatDate = formatShortDate,
): string {
  if (status === 'active' && moveInDate <= today) return 'Now';
  const isWithinOneYear = differenceInYears(parseISO(moveInDate), parseISO(today)) === 0;
  return isWithinOneYear ? formatDate(moveInDate) : formatLongDate(moveInDate);
}

export function describeTagMatch(viewer: MatchViewer, post: MatchPost): string {
  if (viewer.tags.length === 0) return "You haven't added your habits";
  if (post.tags.length === 0) return "They haven't added their habits";
  const { sharedTags, totalTagCount } = computeMatchFactors(viewer, post);
  if (sharedTags.length === 0) return 'No habits in common';
  return `${sharedTags.length} of ${formatCount(totalTagCount, 'habit')} in common`;
}

export function describeBudgetMatch(viewer: MatchViewer, post: MatchPost): string {
  const { budgetGap } = computeMatchFactors(viewer, post);
  if (viewer.budget === null || budgetGap === null) return "You haven't added your budget";
  if (budgetGap === 0)
    return post.budget.min === post.budget.max ? 'Within your budget' : 'Your budgets overlap';
  return `${formatRupees(budgetGap)} ${post.budget.min > viewer.budget.max ? 'above' : 'below'} your budget`;
}
