import { t } from 'i18next';
import { ApiError } from '@/lib/api/api-error';
import { currentLanguage } from '.';
import { JAPANESE_FAILURES } from './japanese-failures';

/** What to tell the owner about a failed call. The server words its failures in English. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.unexpected');
  if (error.code === 'unreachable') return t('common.unreachable');
  return (currentLanguage() === 'ja' && JAPANESE_FAILURES[error.code]) || error.message;
}
