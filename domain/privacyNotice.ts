import type { Article } from './article';
import type { Language } from './language';

const en: Article = {
  title: 'Privacy notice',
  lead: 'Your notes about people and shops are for you. Najimi shows no adverts, contains no tracking, and sells nothing about you or anyone you write about.',
  sections: [
    {
      heading: 'Only on your phone',
      paragraphs: [
        'Hidden memos, and profile fields that you keep private, are never sent to the server or put in a QR code. They are part of your phone’s own backup, if you have that turned on.',
        'Birthday reminders are scheduled on the phone. The camera only reads QR codes and keeps no picture. Your face, fingerprint or passcode is checked by the phone, and Najimi never sees it.',
      ],
    },
    {
      heading: 'On the server',
      paragraphs: [
        'Your people, shops, staff and encounters, so that they reach your other phones. No other user can see them. They are not end-to-end encrypted, so whoever runs the server could read them: keep anything sensitive in a hidden memo.',
        'Your email address, to which sign-in codes are mailed, and when each of your phones signed in. If you use Apple, Google or LINE: the identifier they give us, an address that they vouch for, and for Apple and LINE a token with which to disconnect later. They learn that you use Najimi, and nothing that you write.',
        'Your public profile fields, whom you have exchanged with or removed, and the shops that you have shared. To limit abuse, requests are also counted for a short while by a hash of their network address.',
      ],
    },
    {
      heading: 'What other people see',
      paragraphs: [
        'Anyone with your ID or QR code sees the profile fields that you have made public. People you exchange with also get your later changes, until one of you unlinks. What they have already received stays with them. They never see your email address or what you noted about them.',
        'A shared shop shows its name, reading, address, phone number and position to anyone with its code, for 30 days.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'Your position is read only while you look for a shop, never in the background. It is sent to the server to find venues nearby, and is neither stored nor logged there. A shop that you save keeps its own position.',
      ],
    },
    {
      heading: 'Getting a copy',
      paragraphs: [
        'Me › Export my data gives you everything that the server holds for you, as one file.',
      ],
    },
    {
      heading: 'Deleting',
      paragraphs: [
        'A person or shop that you delete can be restored for 30 days. After that, its contents are erased from the server.',
        'Signing out keeps this phone’s copy for your next sign-in, unless you choose to erase it.',
        'Me › Delete account erases everything of yours from the server and from that phone at once, and asks Apple and LINE to disconnect Najimi. Your other phones are signed out and offer to erase their copies. Backups of the server keep your data until they expire.',
      ],
    },
  ],
};

const ja: Article = {
  title: 'プライバシーについて',
  lead: '飲み友やお店の記録は、あなたのためのものです。なじみには広告もトラッキングもなく、あなたや記録した相手の情報を販売することもありません。',
  sections: [
    {
      heading: '端末だけに保存されるもの',
      paragraphs: [
        '秘密メモと非公開のプロフィール項目は、サーバーに送信されず、QRコードにも含まれません。端末のバックアップを有効にしている場合は、そのバックアップに含まれます。',
        '誕生日の通知は端末内で設定されます。カメラはQRコードの読み取りにだけ使い、画像は保存しません。顔・指紋・パスコードの確認は端末が行い、なじみがその内容を受け取ることはありません。',
      ],
    },
    {
      heading: 'サーバーに保存されるもの',
      paragraphs: [
        '飲み友・お店・スタッフ・会った記録は、ほかの端末と同期するためにサーバーに保存します。ほかのユーザーには見えません。エンドツーエンド暗号化はしていないため、サーバーの運営者は技術的には閲覧できます。知られたくない内容は秘密メモをお使いください。',
        '確認コードを送るためのメールアドレスと、各端末でログインした日時を保存します。Apple・Google・LINEでログインする場合は、各社が発行する識別子と確認済みのメールアドレス、AppleとLINEについては連携解除用のトークンも保存します。各社にはなじみの利用が伝わりますが、記録の内容は伝わりません。',
        '公開中のプロフィール項目、交換した相手と解除した相手、共有したお店も保存します。不正利用を防ぐため、IPアドレスのハッシュごとの通信回数も一時的に記録します。',
      ],
    },
    {
      heading: 'ほかの人に見えるもの',
      paragraphs: [
        'あなたのIDやQRコードを知っている人には、公開中のプロフィール項目が見えます。交換した相手には、どちらかが解除するまで、その後の変更も届きます。すでに届いた内容は相手の手元に残ります。メールアドレスや、あなたが相手について書いた内容が見えることはありません。',
        'お店を共有すると、コードを知っている人は30日間、店名・よみがな・住所・電話番号・位置を見ることができます。',
      ],
    },
    {
      heading: '位置情報',
      paragraphs: [
        '現在地はお店を探すときにだけ取得し、バックグラウンドでは取得しません。近くのお店を検索するためにサーバーへ送信しますが、保存はせず、ログにも残しません。登録したお店には、そのお店の位置が保存されます。',
      ],
    },
    {
      heading: 'データの書き出し',
      paragraphs: [
        'マイページの「データを書き出す」から、サーバーに保存されているあなたのデータをすべて、1つのファイルで受け取れます。',
      ],
    },
    {
      heading: 'データの削除',
      paragraphs: [
        '削除した飲み友やお店は30日間復元できます。その後、内容はサーバーから消去されます。',
        'ログアウトしても、消去を選ばない限り、端末内のデータは次回のログインのために残ります。',
        'マイページの「アカウントを削除」を行うと、サーバーとその端末からあなたのデータをただちに消去し、AppleとLINEに連携の解除を依頼します。ほかの端末はログアウトされ、ログイン画面から端末内のデータを消去できます。サーバーのバックアップには、その保存期間が終わるまでデータが残ります。',
      ],
    },
  ],
};

export const PRIVACY_NOTICE: Record<Language, Article> = { en, ja };
