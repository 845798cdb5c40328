import { useState, type ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Dialog } from '@/components/ui/Dialog';
import { useRequestDeletion } from '@/hooks/me';

import { SettingGroup, SettingRow } from './SettingRow';

export function DataDeletion({ requested }: { requested: boolean }): ReactNode {
  const [asking, setAsking] = useState(false);
  const request = useRequestDeletion();

  if (requested || request.isSuccess) {
    return (
      <Callout
        icon="hourglass"
        title="Data deletion requested"
        message="The course will erase your account. You can use the app until it does. Stay signed in to be told when it’s done."
      />
    );
  }
  const close = (): void => {
    setAsking(false);
    if (request.isError) request.reset();
  };
  return (
    <>
      <SettingGroup>
        <SettingRow icon="delete" tone="danger" label="Request data deletion" onPress={() => setAsking(true)} />
      </SettingGroup>
      <Dialog
        visible={asking}
        destructive
        icon="delete"
        title="Delete your data?"
        message="The course will erase your account, settings, reminders and links to your children. This can’t be undone. Your child’s results stay with the course, and any other parent keeps their access."
        confirmLabel="Request deletion"
        busy={request.isPending}
        onConfirm={() => request.mutate()}
        onClose={close}
      >
        {request.error && <Callout role="alert" icon="error" tone="danger" title={request.error.message} />}
      </Dialog>
    </>
  );
}
