import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@tracker/core/contract/limits';
import { reminderBody } from '@tracker/core/contract/reminders';
import { countCharacters } from '@tracker/core/rules/reminders';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FormField } from '@/components/ui/FormField';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { isInDoubt, useSendReminder } from '@/hooks/liveReminders';
import { showToast } from '@/hooks/toast';
import type { ApiError } from '@/services/apiError';

import { silenceLooks } from './silence';

const presets = ['Keep going!', 'Take a breath. You’ve got this.', 'Stuck? Flag it and move on.'];

function failureText(error: ApiError): string {
  const { status, retryAfterSeconds, message } = error;
  if (isInDoubt(error)) return 'No reply, so we can’t tell if it was sent. If it was, it will show under Reminders.';
  if (status === 429 && retryAfterSeconds)
    return `Please wait ${clockText(retryAfterSeconds)} before sending another reminder.`;
  return status === 409 ? 'The paper has ended, so the reminder wasn’t sent.' : message;
}

interface ReminderSheetProps {
  attemptId: string;
  name: string;
  waitSeconds: number;
  deviceLost: boolean;
  visible: boolean;
  onClose: () => void;
}

/** The form outlives the sheet, so closing it or a refusal never loses a typed message. */
export function ReminderSheet({
  attemptId,
  name,
  waitSeconds,
  deviceLost,
  visible,
  onClose,
}: ReminderSheetProps): ReactNode {
  const send = useSendReminder(attemptId);
  const { control, handleSubmit, reset, setValue, formState } = useForm({
    resolver: zodResolver(reminderBody),
    defaultValues: { text: '' },
  });
  const text = useWatch({ control, name: 'text' });
  const length = countCharacters(text.trim());

  const submit = handleSubmit(async (body) => {
    try {
      await send(body.text);
    } catch (error) {
      return showToast(failureText(error as ApiError), 'danger');
    }
    showToast('Reminder sent');
    reset();
    onClose();
  });

  return (
    <Sheet title={`Remind ${name}`} visible={visible} onClose={onClose}>
      <Text color="secondary">It appears quietly beside the paper and fades by itself. The test carries on.</Text>
      <View role="radiogroup" aria-label="Preset messages" className="gap-2">
        {presets.map((preset) => (
          <OptionRow
            key={preset}
            label={preset}
            selected={text === preset}
            onPress={() => setValue('text', preset, { shouldValidate: true })}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="text"
        label="Your message"
        placeholder="Or write your own"
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
        aside={
          <Text
            variant="caption"
            weight="semibold"
            color={length > LIMITS.reminderCharacters ? 'danger' : 'muted'}
            tabular
          >
            {length} / {LIMITS.reminderCharacters}
          </Text>
        }
      />
      {deviceLost && <Callout {...silenceLooks.device} title={`It can’t appear until ${name}’s device reconnects`} />}
      {waitSeconds > 0 && !formState.isSubmitting && (
        <Callout role="timer" icon="timer" tone="warning" title={`You can send another in ${clockText(waitSeconds)}`} />
      )}
      <Button label="Send" icon="send" busy={formState.isSubmitting} onPress={() => void submit()} />
    </Sheet>
  );
}
