import {
  computeListingCost,
  containsBrokerageTerms,
  formatRupees,
  type ChargeFrequency,
  type Listing,
} from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCaption } from '../../../components/IconCaption';
import { SectionCard } from '../../../components/SectionCard';
import { DetailRow, Tag, Text } from '../../../components/ui';
import { CHARGE_TYPE_LABELS } from '../../../text/labels';

const FREQUENCY_SUFFIXES: Record<ChargeFrequency, string> = {
  monthly: '',
  one_time: ' (one-time)',
};

export function CostSection({ listing }: { listing: Listing }): ReactElement {
  const { title, description, rent, deposit, extraCharges, hiddenReason } = listing;
  const { monthlyExtras, monthlyTotal, moveInTotal } = computeListingCost(listing);
  const isBrokerageFree =
    hiddenReason !== 'broker' && ![title, description].some(containsBrokerageTerms);

  function renderCharges(frequency: ChargeFrequency): ReactElement[] | undefined {
    return extraCharges
      ?.filter((charge) => charge.frequency === frequency)
      .map(({ type, amount }, index) => (
        <DetailRow
          key={index}
          label={CHARGE_TYPE_LABELS[type].label + FREQUENCY_SUFFIXES[frequency]}
          value={formatRupees(amount)}
        />
      ));
  }

  return (
    <SectionCard
      title="What you'll pay"
      badge={isBrokerageFree && <Tag tone="success" icon="checkmark-circle" label="No brokerage" />}
    >
      <DetailRow label={monthlyExtras > 0 ? 'Rent' : 'Rent per month'} value={formatRupees(rent)} />
      {renderCharges('monthly')}
      {monthlyExtras > 0 && (
        <DetailRow isTotal label="Per month" value={formatRupees(monthlyTotal)} />
      )}
      <DetailRow label="Deposit" value={deposit === 0 ? 'None' : formatRupees(deposit)} />
      {renderCharges('one_time')}
      <View
        accessible
        className="-mx-2 flex-row flex-wrap items-center justify-between gap-x-4 rounded-xl bg-primary-soft p-2"
      >
        <Text variant="label" color="primary">
          To move in
        </Text>
        <Text variant="heading" color="primary">
          {formatRupees(moveInTotal)}
        </Text>
      </View>
      {extraCharges?.length === 0 && (
        <IconCaption icon="checkmark-circle-outline" text="No extra charges" />
      )}
      {extraCharges === null && (
        <IconCaption
          icon="information-circle-outline"
          text="The poster hasn't said if there are other charges. Ask before you visit."
        />
      )}
    </SectionCard>
  );
}
