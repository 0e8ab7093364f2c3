import { t } from 'i18next';
import type { z } from 'zod';

/** What a form shows beside a field that breaks one of the shared schemas' rules. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small': {
      const count = Number(issue.minimum);
      if (issue.origin === 'number') return t('common.invalid.numberLow', { count });
      if (issue.origin === 'array') return t('common.invalid.tooFew', { count });
      return count === 1 ? t('common.invalid.required') : t('common.invalid.tooShort', { count });
    }
    case 'too_big': {
      const count = Number(issue.maximum);
      if (issue.origin === 'number') return t('common.invalid.numberHigh', { count });
      return t(issue.origin === 'array' ? 'common.invalid.tooMany' : 'common.invalid.tooLong', { count });
    }
    case 'invalid_value':
      return t('common.invalid.choose');
    case 'invalid_format':
      return t(issue.format === 'email' ? 'common.invalid.email' : 'common.invalid.other');
    default:
      return t(issue.input == null ? 'common.invalid.required' : 'common.invalid.other');
  }
}
