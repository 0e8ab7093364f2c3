import type { me as english } from '../en/me';

export const me: typeof english = {
  settings: '設定',
  noArea: 'ホームエリア設定済み',
};
