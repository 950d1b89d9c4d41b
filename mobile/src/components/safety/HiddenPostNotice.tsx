import type { HiddenReason } from '@barsati/domain';
import type { ReactElement } from 'react';

import { useSupportEmail } from '../../hooks/externalLinks';
import { SafetyNote } from './SafetyNote';

const EXPLANATIONS: Record<HiddenReason, string> = {
  fake: 'A moderator hid it after a report that it is fake or a scam.',
  broker: 'A moderator hid it because Barsati allows no brokers or brokerage.',
  offensive: 'A moderator hid it after a report that it is offensive.',
  spam: 'A moderator hid it after a report that it is spam.',
  other: 'A moderator hid it after reviewing a report.',
  account_suspended: 'It was hidden when the account was suspended.',
  account_deleted: 'It was hidden when the account was deleted.',
};

export function HiddenPostNotice({ reason }: { reason: HiddenReason | null }): ReactElement {
  const { address, composeEmail } = useSupportEmail('My hidden post');
  return (
    <SafetyNote
      tone="danger"
      icon="eye-off-outline"
      title="This post is hidden"
      paragraphs={[
        `${EXPLANATIONS[reason ?? 'other']} It can't be edited or reopened.`,
        `If this is a mistake, write to ${address}.`,
      ]}
      actions={[{ label: 'Email support', onPress: composeEmail }]}
    />
  );
}
