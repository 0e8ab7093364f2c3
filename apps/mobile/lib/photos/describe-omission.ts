import { DOG_LIMITS, PHOTO_LIMITS } from '@buddy/core';
import { t } from 'i18next';
import { formatBytes, formatMegapixels } from './format';
import type { RefusalReason } from './refusal';
import type { Omission } from './tray-photo';

function describeRefusal(reason: RefusalReason): string {
  switch (reason.cause) {
    case 'tooManyBytes':
      return t('editor.refusal.tooManyBytes', {
        size: formatBytes(reason.bytes, Math.ceil),
        limit: PHOTO_LIMITS.originalBytes / 1_000_000,
      });
    case 'tooManyPixels':
      return t('editor.refusal.tooManyPixels', {
        size: formatMegapixels(reason.pixels),
        limit: formatMegapixels(PHOTO_LIMITS.originalPixels),
      });
    default:
      return t(`editor.refusal.${reason.cause}`);
  }
}

export function describeOmission(omission: Omission): string {
  switch (omission.why) {
    case 'refused': {
      const name = omission.name ?? t('editor.omission.unnamed');
      return t('editor.omission.refused', { name, reason: describeRefusal(omission.reason) });
    }
    case 'tooMany': {
      const names = omission.names.filter(Boolean).join(', ');
      const summary = t('editor.omission.tooMany', {
        count: omission.names.length,
        limit: DOG_LIMITS.photos,
      });
      return names ? t('editor.omission.named', { summary, names }) : summary;
    }
    default:
      return t(`editor.omission.${omission.why}`);
  }
}
