import { SHARE_ID_LENGTH } from '../../../domain/shareCode';
import type { Strings } from '../en';
import { formatCount } from '../formatCount';

const ENDS_FOR_BOTH =
  'お互いの連携が終了します。すでに届いた内容は相手に残りますが、あなたから追加し直さない限り、相手はあなたのIDを使えなくなります。';
const whom = (name?: string): string => (name ? `「${name}」` : 'この人');

export const exchange: Strings['exchange'] = {
  eyebrow: 'プロフィールやお店を教え合う',
  tiles: {
    myQr: { title: 'マイQR', subtitle: '相手に見せる' },
    scan: { title: 'QR読み取り', subtitle: '人もお店も' },
    myId: { title: 'マイID', subtitle: 'コピーして送る' },
    enterId: { title: 'IDを入力', subtitle: `英数字${SHARE_ID_LENGTH}文字` },
  },
  nickname: {
    title: 'ニックネームを決めましょう',
    message: '交換した相手に表示される名前です。',
  },
  id: 'ID',
  copyId: 'IDをコピー',
  idCopied: 'IDをコピーしました',
  noIdYet: { title: 'IDをまだ取得できていません', message: '同期が終わると表示されます。' },
  myQr: { title: 'マイQR', hint: '相手に読み取ってもらいましょう', label: 'マイQRコード' },
  myId: {
    title: 'マイID',
    hint: '口頭で伝えるか、コピーして送れます',
    change: 'IDを変更',
    changeHint: '知られたくない人に伝わったときに',
    question: 'IDを変更しますか？',
    consequence:
      '今のIDとQRコードはすぐに使えなくなります。交換済みの相手との連携はそのまま続きます。',
    changed: '新しいIDに変更しました',
  },
  scan: {
    hint: 'QRコードを枠に合わせてください',
    torch: 'ライト',
    torchOn: 'ライトをつける',
    torchOff: 'ライトを消す',
    notOurs: 'このアプリのコードではありません',
    asking: 'カメラを準備しています…',
    denied: 'カメラへのアクセスが許可されていません。IDを入力して交換することもできます。',
    broken: 'カメラを起動できませんでした。IDを入力して交換することもできます。',
  },
  enterId: {
    subtitle: '飲み友のIDも、お店のIDも使えます',
    hint: 'IDは相手のQRコードの下にあります。小文字やハイフン入りでも大丈夫です。',
    invalid: `IDは英数字${SHARE_ID_LENGTH}文字です（例：K7QM3XWD）。`,
    placeholder: 'XXXX XXXX',
    paste: '貼り付け',
    find: '検索',
  },
  preview: {
    title: '内容の確認',
    looking: '検索しています…',
    nothing: {
      title: 'コードが見つかりません',
      message: '入力ミスか、変更・期限切れの可能性があります。もう一度見せてもらいましょう。',
    },
    ownProfile: {
      title: 'これはあなたのコードです',
      message: '相手に見せて、追加してもらいましょう。',
    },
    ownShop: {
      title: 'あなたが共有したお店です',
      message: '相手に見せて、追加してもらいましょう。',
    },
    offline: { title: '通信できません', message: 'コードの確認には通信が必要です。' },
    kept: 'コードは保存しました。あとで「交換」タブから追加できます。',
    cutOff: '通信できません。コードは「交換」タブに保存しました。',
    alreadyAdded: (name) => `「${name}」はすでに追加済みです。`,
    addedBefore: (name) =>
      `以前に交換した相手です。登録済みの「${name}」と統合すると、もう一度連携します。`,
    open: (name) => `「${name}」を開く`,
    metAgain: 'また会った',
    askNickname: '公開されていないため、呼び名をつけてください。',
    theySee: (fields) => `あなたの${fields}が相手に伝わります。`,
    theySeeNothing: '公開中の項目がないため、あなたの情報は伝わりません。',
    theySeeNow: (fields) => `あなたの${fields}が相手に見えています。`,
    maybeKnown: { friends: 'この人かも？', shops: 'このお店かも？' },
    mergeInto: '登録済みと統合',
    mergeIntoNamed: (name) => `登録済みと統合：${name}`,
    mergeHint: '別の名前で登録済みなら',
    others: 'ほかを探す',
    linkQuestion: (name) => `「${name}」に統合しますか？`,
    linkConsequence:
      'これからは相手のプロフィールが表示されます。メモや会った記録、自分で入力した内容は消えずに残ります。',
    added: (name) => `「${name}」を追加しました`,
    addedAt: (name, shop) => `${shop}で会った「${name}」を追加しました`,
    sharedShop: '教えてもらったお店',
    position: { title: '位置情報', subtitle: '近くにいると候補に表示されます' },
  },
  addedYou: {
    title: 'あなたを追加した人',
    arrived: 'あなたを追加しました',
    when: { tonight: '今夜', lastNight: '昨夜' },
    at: (night, time) => `${night} ${time}`,
    mayBe: (name) => `登録済みの「${name}」かも？`,
    add: (name) => `${name}を追加`,
    removeNamed: (name) => `${name}との交換を解除`,
    more: (count) => `もっと見る（あと${formatCount(count)}人）`,
    ended: {
      title: 'この交換は解除されています',
      message: 'QRコードを読み取ると、もう一度交換できます。',
    },
  },
  remove: {
    title: '解除',
    question: (name) => `${whom(name)}との交換を解除しますか？`,
    consequence: ENDS_FOR_BOTH,
    done: '交換を解除しました',
  },
  unlink: {
    title: '連携を解除',
    question: (name) => `${whom(name)}との連携を解除しますか？`,
    consequence: `${ENDS_FOR_BOTH}あなたの記録はそのまま残ります。`,
    done: '連携を解除しました',
  },
  detach: {
    title: '別の人だった',
    question: (name) => `「${name}」とこのプロフィールを切り離しますか？`,
    consequence:
      '自分で入力した内容に戻ります。メモや会った記録は残ります。プロフィールは別の人として追加できます。',
    confirm: '切り離す',
  },
  kept: {
    title: '保存したコード',
    status: {
      waiting: '通信待ち',
      ready: '追加できます',
      notFound: 'コードが見つかりません',
    },
    discard: (name) => `${name}を破棄`,
    question: 'このコードを破棄しますか？',
    consequence: '追加するには、もう一度コードを教えてもらう必要があります。',
  },
  shareShop: {
    title: 'お店を教える',
    hint: '相手に読み取ってもらいましょう',
    label: (name) => `${name}のQRコード`,
    making: 'コードを発行しています…',
    offline: 'コードの発行には通信が必要です',
    expires: (day) => `${day}まで有効`,
    contents: '相手に伝わる内容',
    promise: 'メモ、スタッフ、ここで会った人は共有されません。',
    gone: 'このお店は削除されました',
  },
};
