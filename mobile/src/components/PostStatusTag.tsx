import type { ListingStatus, RequirementStatus } from '@barsati/domain';
import type { ReactElement } from 'react';

import { Tag, type Tone } from './ui';

type PostStatus = ListingStatus | RequirementStatus;

const STATUS_TAGS: Record<PostStatus, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  filled: { label: 'Filled', tone: 'warning' },
  closed: { label: 'Closed', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'warning' },
  hidden: { label: 'Hidden', tone: 'danger' },
};

export function PostStatusTag({ status }: { status: PostStatus }): ReactElement {
  return <Tag {...STATUS_TAGS[status]} className="self-start" />;
}
