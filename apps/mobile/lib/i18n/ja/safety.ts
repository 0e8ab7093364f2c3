import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  more: 'その他',
  named: '{{nickname}}さん',
  unnamed: 'この飼い主さん',
  menu: { title: '通報・ブロック', report: '通報する', block: 'ブロックする' },
  block: {
    title: '{{name}}をブロックしますか？',
    effect:
      'おたがいの犬、お知らせ、メッセージが表示されなくなります。相手には通知されません。設定からいつでも解除できます。',
    confirm: 'ブロックする',
  },
  report: {
    title: '{{name}}を通報',
    reason: '通報の理由',
    detail: 'くわしい内容（任意）',
    effect:
      '通報の内容と、{{copied}}の写しをモデレーターが確認します。通報すると、この飼い主さんはブロックされます。相手には通知されません。',
    copied: {
      profile: 'このプロフィール',
      notice: 'このお知らせと相手のプロフィール',
      hello: 'このあいさつと相手のプロフィール',
      chat: 'このチャットの最近のメッセージと相手のプロフィール',
    },
    confirm: '通報してブロック',
  },
  reasons: {
    commercial: '販売・里親募集・繁殖',
    harassment: 'いやがらせ',
    fake: 'なりすまし・虚偽',
    unsafe: '危険な行為',
    other: 'その他の理由',
  },
  blocked: 'ブロックしました。設定から解除できます。',
  reported: '通報してブロックしました。ご協力ありがとうございます。',
  unblocked: '{{nickname}}さんのブロックを解除しました。',
  list: {
    title: 'ブロックした飼い主',
    empty: 'ブロック中の人はいません',
    emptyBody: '犬のページ、お知らせ、リクエスト、チャットの「その他」メニューからブロックできます。',
    footnote: 'ここにいる飼い主さんとは、おたがいに表示されません。相手には通知されていません。',
    since: '{{date}}にブロック',
    unblock: '解除',
    unblockNamed: '{{nickname}}さんのブロックを解除',
    unblockTitle: '{{nickname}}さんのブロックを解除しますか？',
    unblockMessage: 'おたがいの犬やお知らせが表示され、チャットもできるようになります。',
  },
};
