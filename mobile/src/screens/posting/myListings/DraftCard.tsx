import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FailureBanner } from '../../../components/states/FailureBanner';
import { Button, Card, IconButton, IconTile, Text, useToast } from '../../../components/ui';
import { useDraftActions } from '../../../hooks/draft';
import { useListingSubmission } from '../../../hooks/listingSubmission';
import { WIZARD_STEPS, type Draft } from '../../../store/slices/draft';
import { DiscardDraftSheet } from '../DiscardDraftSheet';
import { DraftSaveFailureBanner } from '../wizard/DraftSaveStatus';

export function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const { isPending, failure } = useListingSubmission('publish', draft.listingId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { discardDraft } = useDraftActions();

  function confirmDiscard(): void {
    discardDraft();
    showToast({ message: 'Draft discarded' });
  }

  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="document-text-outline" tone="neutral" />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {draft.values.title?.trim() || 'Your unfinished listing'}
          </Text>
          <Text variant="caption" color="muted">
            Draft · Step {WIZARD_STEPS.indexOf(draft.step) + 1} of {WIZARD_STEPS.length}
          </Text>
        </View>
      </View>
      <DraftSaveFailureBanner />
      <FailureBanner error={failure} />
      <View className="flex-row gap-2">
        <Button
          label={isPending ? 'Publishing…' : 'Continue draft'}
          variant="secondary"
          size="small"
          isBusy={isPending}
          onPress={() => navigation.navigate('PostListing')}
          className="flex-1"
        />
        <IconButton
          icon="trash-outline"
          label="Discard"
          shape="square"
          isDisabled={isPending}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </View>
      <DiscardDraftSheet
        postType="listing"
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={confirmDiscard}
      />
    </Card>
  );
}
