import type { Requirement } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/device';
import { useSetRequirementStatusMutation } from '../../hooks/requirements';
import { getFailureMessage, hasFailureReason } from '../../text/failureMessages';
import { Button, useToast } from '../ui';

/** Edit, and Close or Reopen, for the author of a requirement that is not hidden. */
export function RequirementActions({ requirement }: { requirement: Requirement }): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [setStatus, { isLoading }] = useSetRequirementStatusMutation();
  const requirementId = requirement.id;
  const isActive = requirement.status === 'active';
  const editAction = {
    label: 'Edit',
    onPress: (): void => navigation.navigate('EditRequirement', { requirementId }),
  };

  async function changeStatus(status: 'active' | 'closed'): Promise<void> {
    const { error } = await setStatus({ requirementId, status });
    if (error) {
      showToast({
        tone: 'danger',
        message: getFailureMessage(error),
        action: hasFailureReason(error, 'date_in_past') ? editAction : undefined,
      });
    } else if (status === 'closed') {
      showToast({
        message: 'Requirement closed',
        action: { label: 'Undo', onPress: () => changeStatus('active') },
      });
    } else {
      showToast({ message: 'Requirement reopened' });
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...editAction}
        icon="create-outline"
        variant="secondary"
        size="small"
        isDisabled={isOffline}
        className="grow"
      />
      <Button
        label={isActive ? 'Close' : 'Reopen'}
        accessibilityLabel={isActive ? 'Close requirement' : 'Reopen requirement'}
        icon={isActive ? 'checkmark-circle-outline' : 'refresh-outline'}
        variant="secondary"
        size="small"
        isBusy={isLoading}
        isDisabled={isOffline}
        onPress={() => changeStatus(isActive ? 'closed' : 'active')}
        className="grow"
      />
    </View>
  );
}
