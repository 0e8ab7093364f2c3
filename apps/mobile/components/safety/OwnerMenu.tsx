import type { ReportSubject } from '@buddy/core';

export function OwnerMenu(_props: {
  subject: ReportSubject;
  nickname?: string;
  look?: 'plain' | 'overPhoto';
  onHidden?: () => void;
}): null {
  return null;
}
