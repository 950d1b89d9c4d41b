import { CODE_LENGTH, CODE_LIFETIME_MS, MINUTE_MS } from '@barsati/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FailureBanner } from '../../components/states/FailureBanner';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Button, Screen, ScreenHeader, Text, useToast } from '../../components/ui';
import { useIsOffline } from '../../hooks/device';
import { useRequestCodeMutation, useSignInMutation } from '../../hooks/session';
import type { ScreenProps } from '../../navigation/routes';
import { hasFailureReason } from '../../text/failureMessages';
import { formatContact } from '../../text/formats';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { contact } = route.params;
  const isOffline = useIsOffline();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const [signIn, signInRequest] = useSignInMutation();
  const [requestCode, resendRequest] = useRequestCodeMutation();
  const isSigningIn = signInRequest.isLoading || signInRequest.isSuccess;

  async function submitCode(completeCode: string): Promise<void> {
    resendRequest.reset();
    const { error } = await signIn({ contact, code: completeCode });
    if (error && !hasFailureReason(error, 'network')) setCode('');
  }

  function changeCode(newCode: string): void {
    if (isSigningIn || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) void submitCode(newCode);
  }

  async function resendCode(): Promise<void> {
    signInRequest.reset();
    const { error } = await requestCode({ contact });
    if (error) return;
    setCode('');
    setResendCount(resendCount + 1);
    showToast({ message: 'We sent a new code' });
  }

  const footer = (
    <Button
      label="Verify"
      isBusy={isSigningIn}
      isDisabled={isOffline || code.length < CODE_LENGTH}
      onPress={() => submitCode(code)}
    />
  );

  return (
    <Screen
      background="surface"
      header={<ScreenHeader />}
      footer={footer}
      isScrollable
      className="gap-4"
    >
      <View className="gap-2 py-2">
        <Text role="heading" variant="display">
          Enter your code
        </Text>
        <Text color="muted">
          We sent it to <Text variant="label">{formatContact(contact)}</Text>. It works for{' '}
          {CODE_LIFETIME_MS / MINUTE_MS} minutes.
        </Text>
      </View>
      <CodeInput
        code={code}
        hasError={signInRequest.isError && code === ''}
        onChange={changeCode}
      />
      <OfflineBanner message="Connect to check the code." />
      <FailureBanner error={signInRequest.error ?? resendRequest.error} />
      <ResendButton key={resendCount} isBusy={resendRequest.isLoading} onPress={resendCode} />
    </Screen>
  );
}
