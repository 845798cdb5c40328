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
import { useSendReminder } from '@/hooks/live';
import { showToast } from '@/hooks/toast';
import type { ApiError } from '@/services/apiError';

const presets = ['Keep going!', 'Take a breath. You’ve got this.', 'Stuck? Flag it and move on.'];

function refusalText({ status, retryAfterSeconds, message }: ApiError): string {
  if (status === 429 && retryAfterSeconds)
    return `Please wait ${clockText(retryAfterSeconds)} before sending another reminder.`;
  return status === 409 ? 'The paper has ended, so the reminder wasn’t sent.' : message;
}

interface ReminderSheetProps {
  attemptId: string;
  name: string;
  waitSeconds: number;
  visible: boolean;
  onClose: () => void;
}

/** The form outlives the sheet, so closing it or a refusal never loses a typed message. */
export function ReminderSheet({ attemptId, name, waitSeconds, visible, onClose }: ReminderSheetProps): ReactNode {
  const send = useSendReminder(attemptId);
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(reminderBody),
    defaultValues: { text: '' },
  });
  const text = useWatch({ control, name: 'text' });
  const length = countCharacters(text.trim());

  const submit = handleSubmit(async (body) => {
    if (send.isPending) return;
    try {
      await send.mutateAsync(body);
    } catch (error) {
      return showToast(refusalText(error as ApiError), 'danger');
    }
    reset();
    onClose();
    showToast('Reminder sent');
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
      {waitSeconds > 0 && (
        <Callout role="timer" icon="timer" tone="warning" title={`You can send another in ${clockText(waitSeconds)}`} />
      )}
      <Button label="Send" icon="send" busy={send.isPending} onPress={() => void submit()} />
    </Sheet>
  );
}
