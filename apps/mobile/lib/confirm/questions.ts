import { findCommercialTerm } from '@buddy/core';
import { t } from 'i18next';
import { confirm } from '.';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    destructive: true,
  });
}

/** Call before saving any text that others will read. False means that the owner chose to edit it. */
export async function confirmNonCommercial(...texts: string[]): Promise<boolean> {
  const term = texts.map(findCommercialTerm).find(Boolean);
  if (!term) return true;
  return confirm({
    title: t('common.commercial.title'),
    message: t('common.commercial.message', { term }),
    confirmLabel: t('common.commercial.confirm'),
    cancelLabel: t('common.edit'),
    destructive: true,
  });
}
