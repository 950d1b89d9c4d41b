import { CODE_LENGTH, contactSchema, type Contact } from '@barsati/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { LightStatusBar } from '../../components/LightStatusBar';
import { FailureBanner } from '../../components/states/FailureBanner';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Button, FormTextField, Gradient, PressableArea, Text } from '../../components/ui';
import { useIsOffline } from '../../hooks/device';
import { useRequestCodeMutation } from '../../hooks/session';
import type { ScreenProps } from '../../navigation/routes';
import { hasFailureReason } from '../../text/failureMessages';
import { WelcomeHero } from './WelcomeHero';

const contactFormSchema = z.object({ contact: contactSchema });

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const [requestCode, { isLoading, error }] = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: { contact: '' },
  });

  function openCodeEntry({ contact }: { contact: Contact }): void {
    navigation.navigate('CodeEntry', { contact: contact.value });
  }

  const submitContact = handleSubmit(async (values) => {
    if (isLoading) return;
    const result = await requestCode({ contact: values.contact.value });
    if (!result.error) openCodeEntry(values);
  });

  const enterCodeAction = { label: 'I have a code', onPress: handleSubmit(openCodeEntry) };

  return (
    <Gradient className="flex-1">
      <LightStatusBar />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, paddingTop: insets.top }}
      >
        <WelcomeHero />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          className="grow-0 rounded-t-sheet bg-surface"
        >
          <View className="gap-3 px-5 pt-6" style={{ paddingBottom: insets.bottom }}>
            <View>
              <Text role="heading" variant="title">
                Sign in or sign up
              </Text>
              <Text color="muted">{`We'll send you a ${CODE_LENGTH}-digit code.`}</Text>
            </View>
            <FormTextField
              control={control}
              name="contact"
              label="Phone number or email"
              placeholder="98765 43210"
              keyboardType="email-address"
              autoCapitalize="none"
              autoComplete="username"
              autoCorrect={false}
              returnKeyType="send"
              onSubmitEditing={() => submitContact()}
            />
            <OfflineBanner message="Connect to get a code." />
            <FailureBanner
              error={error}
              action={hasFailureReason(error, 'code_rate_limited') ? enterCodeAction : undefined}
            />
            <Button
              label="Send code"
              isBusy={isLoading}
              isDisabled={isOffline}
              onPress={submitContact}
            />
            <PressableArea
              role="link"
              label="Privacy"
              onPress={() => navigation.navigate('Privacy')}
              className="-mt-2 justify-center pb-3 pt-2"
            >
              <Text variant="caption" color="muted" className="text-center">
                Nobody else sees your number or email.{' '}
                <Text variant="captionStrong" color="primary">
                  Privacy
                </Text>
              </Text>
            </PressableArea>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}
