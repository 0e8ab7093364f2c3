import { REPORT_REASONS, reportInputSchema, TEXT_LIMITS, type ReportSubject } from '@buddy/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Callout, FailureCallout } from '@/components/ui/Callout';
import { ChooseOne } from '@/components/ui/Choices';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useHideOwner } from '@/hooks/use-blocks';
import { confirmDiscard } from '@/lib/confirm/questions';

const groundsSchema = reportInputSchema.pick({ reason: true, detail: true });

function copiedPart({
  conversationId,
  requestId,
  noticeId,
}: ReportSubject): 'chat' | 'hello' | 'notice' | 'profile' {
  if (conversationId) return 'chat';
  if (requestId) return 'hello';
  return noticeId ? 'notice' : 'profile';
}

export interface Reportable {
  subject: ReportSubject;
  nickname?: string;
}

export interface SafetyCase extends Reportable {
  firstStep: 'menu' | 'report';
}

export function ownerName(t: TFunction, { nickname }: Reportable): string {
  return nickname ? t('safety.named', { nickname }) : t('safety.unnamed');
}

interface Props extends SafetyCase {
  onClose: () => void;
  onHidden: () => void;
}

/** One sheet whose content changes, since iOS cannot present a sheet while another is closing. */
export function SafetySheet({ firstStep, onClose, onHidden, ...about }: Props): ReactElement {
  const { subject } = about;
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'block' | 'report'>(firstStep);
  const hide = useHideOwner(subject, onHidden);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(groundsSchema),
    defaultValues: { detail: '' },
  });
  const reason = useController({ control, name: 'reason' });

  const close = async (): Promise<void> => {
    if (!getValues('detail')?.trim() || (await confirmDiscard())) onClose();
  };
  const submit =
    step === 'report' ? handleSubmit((grounds) => hide.mutate(grounds)) : () => hide.mutate(null);
  const footer = step !== 'menu' && (
    <>
      <FailureCallout error={hide.error} />
      <Button
        kind="destructive"
        label={t(`safety.${step}.confirm`)}
        busy={hide.isPending}
        onPress={() => void submit()}
      />
    </>
  );
  const name = ownerName(t, about);

  return (
    <Sheet title={t(`safety.${step}.title`, { name })} onClose={() => void close()} footer={footer}>
      {step === 'menu' && (
        <RowGroup>
          <Row
            destructive
            icon="flag-outline"
            label={t('safety.menu.report')}
            onPress={() => setStep('report')}
          />
          <Row
            destructive
            icon="ban-outline"
            label={t('safety.menu.block')}
            onPress={() => setStep('block')}
          />
        </RowGroup>
      )}
      {step === 'block' && <Text>{t('safety.block.effect')}</Text>}
      {step === 'report' && (
        <>
          <ChooseOne
            label={t('safety.report.reason')}
            options={REPORT_REASONS}
            labelOf={(option) => t(`safety.reasons.${option}`)}
            value={reason.field.value}
            onChange={reason.field.onChange}
            error={reason.fieldState.error?.message}
          />
          <FormTextField
            control={control}
            name="detail"
            label={t('safety.report.detail')}
            limit={TEXT_LIMITS.reportDetail}
            multiline
          />
          <Callout
            text={t('safety.report.effect', { copied: t(`safety.report.copied.${copiedPart(subject)}`) })}
          />
        </>
      )}
    </Sheet>
  );
}
