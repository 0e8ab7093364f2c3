import type { ProofStatus } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { Pill, type SoftTone } from '@/components/ui/Pill';

const LOOKS: Record<ProofStatus, { tone: SoftTone; icon: IconName }> = {
  none: { tone: 'secondary', icon: 'document-outline' },
  pending: { tone: 'caution', icon: 'time-outline' },
  verified: { tone: 'success', icon: 'shield-checkmark' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
};

export function ProofPill({ status }: { status: ProofStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill {...LOOKS[status]} label={t(`editor.proof.status.${status}`)} />;
}
