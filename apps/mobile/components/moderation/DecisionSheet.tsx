import { moderatorNoteSchema, TEXT_LIMITS } from '@buddy/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/Callout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useDecide, type Decision } from '@/hooks/use-moderation';
import { confirmDiscard } from '@/lib/confirm/questions';
import { isPenalty } from './DecisionButtons';

/** Says what a decision will do, and takes its note. */
export function DecisionSheet({
  decision,
  onClose,
}: {
  decision: Decision;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { action, name } = decision;
  const decide = useDecide(decision, onClose);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(moderatorNoteSchema),
    defaultValues: { note: '' },
  });
  const submit = handleSubmit(({ note }) => decide.mutate(note));
  const close = async (): Promise<void> => {
    if (!getValues('note')?.trim() || (await confirmDiscard())) onClose();
  };
  const ownerReadsNote = action === 'hide' || action === 'reject';

  return (
    <Sheet
      title={t(`moderation.${action}.title`, { name })}
      onClose={() => void close()}
      footer={
        <>
          <FailureCallout error={decide.error} />
          <Button
            kind={isPenalty(action) ? 'destructive' : 'primary'}
            label={t(`moderation.${action}.label`)}
            busy={decide.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Text>{t(`moderation.${action}.effect`, { name })}</Text>
      {action !== 'undo' && (
        <FormTextField
          control={control}
          name="note"
          label={t(ownerReadsNote ? 'moderation.noteForOwner' : 'moderation.noteForModerators')}
          hint={t('moderation.noteHint')}
          limit={TEXT_LIMITS.moderatorNote}
          multiline
        />
      )}
    </Sheet>
  );
}
