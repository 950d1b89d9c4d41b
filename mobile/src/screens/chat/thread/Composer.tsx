import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@barsati/domain';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError, IconButton, Text } from '../../../components/ui';
import { useComposerText } from '../../../hooks/messageQueue';
import { useThemeColors } from '../../../theme';

const COUNTER_MIN_LENGTH = 0.9 * MAX_MESSAGE_LENGTH;

interface ComposerProps {
  conversationId: string;
  onSend: (body: string) => void;
  /** Undefined when the post is hidden or deleted. */
  onPlanVisit?: () => void;
}

/** Only this component subscribes to the typed text, so a keystroke renders no message. */
export function Composer({ conversationId, onSend, onPlanVisit }: ComposerProps): ReactElement {
  const colors = useThemeColors();
  const [text, setText] = useComposerText(conversationId);
  const { data: body, error } = messageBodySchema.safeParse(text);

  function sendText(): void {
    if (body === undefined) return;
    onSend(body);
    setText('');
  }

  return (
    <>
      {text.length >= COUNTER_MIN_LENGTH && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <FieldError message={error?.issues[0]?.message} />
          </View>
          <Text variant="caption" color={error ? 'danger' : 'muted'}>
            {`${text.length} / ${MAX_MESSAGE_LENGTH}`}
          </Text>
        </View>
      )}
      <View className="flex-row items-end gap-2">
        {onPlanVisit && (
          <IconButton icon="calendar-outline" label="Plan a visit" onPress={onPlanVisit} />
        )}
        <View className="min-w-0 flex-1 rounded-[22px] bg-fill py-1.5">
          <TextInput
            aria-label="Message"
            placeholder="Message"
            multiline
            value={text}
            onChangeText={setText}
            autoComplete="off"
            placeholderTextColor={colors.muted}
            cursorColor={colors.primary}
            className="max-h-[120px] min-h-8 px-4 py-[5px] font-regular text-body text-foreground"
            hitSlop={6}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          isDisabled={body === undefined}
          onPress={sendText}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ input: { outlineStyle: 'solid', outlineWidth: 0 } });
