import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  account: 'アカウント',
  signedInAs: '{{email}} でサインイン中',
  rename: 'ニックネームを変更',
  homeArea: 'ホームエリア',
  blocked: 'ブロックした飼い主',
  alerts: {
    title: '通知',
    notifyRequests: '友だちリクエスト',
    notifyChat: 'チャットのメッセージ',
    notifyNotices: '近くのおさんぽのお知らせ',
    footnote:
      '通知はアプリを開いている間だけ表示され、閉じている間は届きません。タブのバッジは常に表示されます。',
  },
  display: {
    title: '表示',
    theme: 'テーマ',
    language: '言語',
    system: '自動',
    light: 'ライト',
    dark: 'ダーク',
    en: 'English',
    ja: '日本語',
  },
  about: 'このアプリについて',
  version: '$t(common.appName) {{version}}',
  contact: 'お問い合わせ',
  noAppForLink: 'このリンクを開けるアプリがありません。',
  signOut: {
    title: 'サインアウトしますか？',
    message: '愛犬のプロフィールやチャットはそのまま残ります。未送信のメッセージと下書きは破棄されます。',
  },
  deletion: {
    open: 'アカウントを削除',
    instead: '登録をやめてアカウントを削除',
    title: 'アカウントの削除',
    removed:
      'メールアドレス、ホームエリア、愛犬のプロフィール、写真、お知らせ、リクエスト、ブロックの設定がすぐに消去されます。元には戻せません。',
    messages: '送信済みのメッセージは、「退会したユーザー」からのものとして相手のチャットに残ります。',
    kept: '次の2つは保管されます。対応が終わっていない通報の証拠と、あなたをブロックしている人がいる場合の、メールアドレスを読めない形に変換した値（1年間）です。後者は、再登録でブロックが解除されるのを防ぐために使います。',
    confirm: '削除する',
    cancel: '削除しない',
  },
  pledge: {
    title: '非営利の約束',
    why: 'このアプリの全員が同じ約束をしています。販売・里親募集・繁殖の勧誘を見かけたら、通報してください。モデレーターがプロフィールの非表示やアカウントの利用停止を行います。',
    accepted: '{{date}}に同意しました。',
  },
  data: {
    title: 'データの取り扱い',
    home: {
      title: 'お住まいの場所',
      text: '保存するのは200 m四方の区画だけです。正確な位置は保存せず、追跡もしません。3 km以内の飼い主さんには、おおよその距離だけが表示されます。距離を何度も比べれば区画を推測されるおそれはありますが、それより細かい位置はわかりません。',
    },
    email: {
      title: 'メールアドレス',
      text: 'メールアドレスとApple・GoogleのIDは、サインインのためだけに使います。ほかの飼い主さんには表示されません。',
    },
    dogs: {
      title: 'ニックネームと愛犬',
      text: 'ホームエリアやお知らせの場所から3 km以内の飼い主さん、リクエストやチャットの相手、モデレーターに表示されます。写真の位置情報は取り除かれます。',
    },
    proofs: {
      title: 'ワクチン接種証明',
      text: '見られるのは、あなたとモデレーターだけです。ほかの人には確認済みのバッジだけが表示されます。',
    },
    notices: {
      title: 'おさんぽのお知らせ',
      text: 'その場所から3 km以内に住む飼い主さんに、ピンの正確な位置と時間が表示されます。公共の場所を選んでください。終わったお知らせはあなただけに表示され、{{days}}日後に削除されます。',
    },
    chats: {
      title: 'チャットと通報',
      text: 'チャットは当事者の2人だけに表示されます。どちらかが通報すると、直近のメッセージをモデレーターが確認します。エンドツーエンドの暗号化はしていないため、サーバーの運営者は内容を読むことができます。ブロックや通報が相手に通知されることはありません。',
    },
    services: {
      title: '外部サービス',
      text: '詳細な地図を使う場合、表示中の範囲がMapboxに伝わります。スマートフォン版は、アカウントや投稿内容を含まないクラッシュレポートをFirebaseに送ることがあります。広告はありません。',
    },
    deletion: {
      title: 'アカウントを削除すると',
      text: '$t(settings.deletion.removed)\n\n$t(settings.deletion.messages)\n\n$t(settings.deletion.kept)',
    },
  },
  credits: {
    title: 'データの出典',
    places: '地名と人口',
    licence: 'GeoNamesのデータのライセンス',
    coastlines: '海岸線（パブリックドメイン）',
    streets: '地図 © Mapbox © OpenStreetMap',
  },
  providers: {
    or: 'または',
    apple: 'Appleでサインイン',
    google: 'Googleでサインイン',
    failed: 'サインインできませんでした。もう一度試すか、メールのコードをお使いください。',
  },
  crash: {
    title: '問題が発生しました',
    body: '申し訳ありません。アプリでエラーが起きました。保存済みの内容は失われていません。',
    restart: '再起動',
  },
};
