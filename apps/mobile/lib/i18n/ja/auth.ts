import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: '3 km以内で、おさんぽ友だちを見つけよう。',
  privacy: '住まいや現在地は公開されません。',
  pledge: 'おさんぽ友だちを探すためだけに使います。繁殖・里親募集・販売や、営利目的には使いません。',
  pledgeMissing: '続けるには、この約束に同意してください。',
  email: 'メールアドレス',
  sendCode: 'コードをメールで受け取る',
  codeTitle: 'コードを入力',
  code: '6桁のコード',
  codeMalformed: '6桁の数字を入力してください。',
  codeSent: {
    email: '{{email}} にコードを送りました。有効期限は{{minutes}}分です。',
    terminal:
      'このサーバーはメールを送りません。{{email}} のコードは、サーバーのターミナルに表示されています。',
    demo: 'デモのため、{{email}} のコードは 000000 です。',
  },
  signIn: 'サインイン',
  resend: 'コードを再送する',
  resent: '新しいコードを送りました。',
  otherEmail: '別のメールアドレスを使う',
  ended: {
    unauthorized: 'サインインの有効期限が切れました。もう一度サインインしてください。',
    suspended: 'このアカウントはモデレーターにより利用停止となったため、サインアウトしました。',
    deleted: 'アカウントを削除しました。',
  },
  suspendedWithContact: '$t(auth.ended.suspended)お問い合わせ先：{{contact}}',
  step: 'ステップ {{step}} / {{steps}}',
  nicknameTitle: 'ご近所さんに、なんと呼ばれたいですか？',
  nickname: 'ニックネーム',
  nicknameHint: '愛犬のページとチャットに表示されます。本名でなくてかまいません。',
  dogTitle: '愛犬を紹介しましょう',
};
