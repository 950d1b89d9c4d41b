import type { Visit } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/device';
import { useVisitResponder } from '../../../hooks/visits';

const RESPONSES = [
  { response: 'declined', label: 'Decline', variant: 'secondary' },
  { response: 'accepted', label: 'Accept', variant: 'primary' },
] as const;

interface VisitResponseButtonsProps {
  conversationId: string;
  visit: Visit;
}

export function VisitResponseButtons({
  conversationId,
  visit,
}: VisitResponseButtonsProps): ReactElement {
  const isOffline = useIsOffline();
  const { respondToVisit, pendingResponse } = useVisitResponder(conversationId);

  return (
    <View className="flex-row flex-wrap gap-2">
      {RESPONSES.map(({ response, ...buttonProps }) => (
        <Button
          key={response}
          {...buttonProps}
          size="small"
          isBusy={pendingResponse === response}
          isDisabled={isOffline || (pendingResponse !== undefined && pendingResponse !== response)}
          onPress={() => respondToVisit(visit, response)}
          className="grow"
        />
      ))}
    </View>
  );
}
