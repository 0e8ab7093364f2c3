export const safety = {
  more: 'More',
  named: '{{nickname}}',
  unnamed: 'this owner',
  menu: { title: 'Report or block', report: 'Report', block: 'Block' },
  block: {
    title: 'Block {{name}}?',
    effect:
      'You won’t see each other’s dogs, walks or messages, and they won’t be told. You can unblock them in Settings.',
    confirm: 'Block',
  },
  report: {
    title: 'Report {{name}}',
    reason: 'What’s wrong?',
    detail: 'Details (optional)',
    effect:
      'Moderators will see your report and a copy of {{copied}}. Reporting also blocks this owner. They won’t be told.',
    copied: {
      profile: 'this profile',
      notice: 'this notice and their profile',
      hello: 'this hello and their profile',
      chat: 'this chat’s latest messages and their profile',
    },
    confirm: 'Report and block',
  },
  reasons: {
    commercial: 'Sale, rehoming or breeding',
    harassment: 'Harassment',
    fake: 'Fake profile',
    unsafe: 'Unsafe behaviour',
    other: 'Something else',
  },
  blocked: 'Blocked. You can undo this in Settings.',
  reported: 'Reported and blocked. Thank you for telling us.',
  unblocked: '{{nickname}} is no longer blocked.',
  list: {
    title: 'Blocked owners',
    empty: 'You haven’t blocked anyone',
    emptyBody: 'To block someone, open the More menu on their dog, notice, request or chat.',
    footnote: 'You and the owners here can’t see each other. They haven’t been told.',
    since: 'Blocked on {{date}}',
    unblock: 'Unblock',
    unblockNamed: 'Unblock {{nickname}}',
    unblockTitle: 'Unblock {{nickname}}?',
    unblockMessage: 'You’ll be able to see each other’s dogs and walks, and to chat again.',
  },
};
