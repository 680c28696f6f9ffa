import type { Strings } from '../en';

export const account: Strings['account'] = {
  methods: {
    title: 'ログイン方法',
    lead: 'ここで追加した方法なら、どれでもこのアカウントにログインできます。追加せずに使うと、別の新しいアカウントが作られることがあります。',
    attached: '設定済み',
    detach: '解除',
    detachOne: (method) => `${method}を解除`,
    detachQuestion: (method) => `${method}を解除しますか？`,
    remaining: (methods) => `今後は${methods.join('または')}でログインしてください。`,
    attachOne: (method) => `${method}を追加`,
    attachEmail: 'メールアドレスの追加',
    attachEmailHint: 'ご本人確認のためにコードを送ります。',
  },
  otherPhones: {
    title: 'ほかの端末をログアウト',
    hint: '紛失した端末や、使わなくなった端末に',
    question: 'ほかの端末をログアウトしますか？',
    message:
      '各端末は、次に通信したときにログアウトされます。端末内のデータは消去されません。この端末はログインしたままです。',
    confirm: 'ログアウトさせる',
    done: 'ほかの端末をログアウトしました。',
  },
  signOut: {
    title: 'ログアウト',
    question: 'ログアウトしますか？',
    kept: '誕生日の通知は止まり、再ログインには通信が必要です。消去を選ばなければ、この端末のデータは残ります。',
    unsentProfile:
      'プロフィールの変更が未送信です。次にログインするまで、非公開にした項目も含めて、相手には以前の内容が表示されます。',
    andErase: '消去してログアウト…',
  },
  copy: {
    keptHere: 'この端末に残っているデータ',
    unnamed: 'ログアウト中のアカウント',
    holds: (people, shops) => `飲み友${people}人・お店${shops}軒`,
    erase: '消去',
    eraseOf: (name) => `${name}のデータをこの端末から消去`,
    eraseQuestion: 'この端末のデータを消去しますか？',
    erased: 'この端末のデータを消去しました。',
    onlyHere: '次のものはこの端末にしかないため、消去すると元に戻せません。',
    nothingOnlyHere: 'この端末のデータはすべて同期済みです。消去してもアカウントには影響しません。',
    hiddenMemos: (count) => `秘密メモ${count}件`,
    unsentChanges: (count) => `未同期の変更${count}件`,
    unfinished: (count) => `書きかけの入力・未追加のコード${count}件`,
    privateFields: (list) => `非公開のプロフィール（${list}）`,
  },
  export: {
    title: 'データを書き出す',
    hint: 'サーバー上のデータをまとめて',
    message:
      '飲み友・お店・スタッフ・会った記録・プロフィール・交換の履歴を、JSONファイルとしてブラウザでダウンロードします。秘密メモと非公開のプロフィールはサーバーにないため、含まれません。',
    download: 'ダウンロード',
  },
  deletion: {
    title: 'アカウントを削除',
    final: '削除はすぐに行われ、元に戻すことはできません。',
    whatGoes: '削除されるもの',
    records: 'スタッフや会った記録を含む',
    profile: {
      title: 'プロフィールとID',
      subtitle: '交換は解除され、お店の共有コードも使えなくなります',
    },
    phone: { title: 'この端末のデータ', subtitle: '秘密メモや誕生日の通知を含む' },
    signIn: {
      title: 'ログイン方法',
      subtitle: 'AppleやLINEをお使いの場合は、連携の解除を依頼します',
    },
    whatStays:
      '交換した相手の手元には、連携のない記録が残ります。ほかの端末はログアウトされ、ログイン画面から端末内のデータを消去できます。',
    first: '削除する前に',
    start: 'アカウントを削除する',
    question: '本当に削除しますか？',
    lastWarning: '秘密メモを含むすべてのデータが、サーバーとこの端末から消去されます。',
    confirm: 'すべて削除する',
  },
  transfer: {
    title: '秘密メモの引き継ぎ',
    hint: '暗号化して新しい端末へ',
    lead: '秘密メモはサーバーに保存されません。同じOSどうしなら端末のバックアップで引き継がれます。iPhoneとAndroidの間では、ここから引き継いでください。',
    thisPhoneIs: 'この端末は',
    oldPhone: '引き継ぎ元',
    newPhone: '引き継ぎ先',
    none: 'この端末に秘密メモはありません。',
    copy: (count) => `${count}件のメモをコピー`,
    copyHint: '暗号化してクリップボードにコピーします。メモはこの端末にも残ります。',
    copied: '暗号化してコピーしました',
    sendText: '1. 自分宛てのメールやメモに貼り付けます。',
    copyText: '2. 新しい端末でその文字列をコピーし、この画面を開きます。',
    typeKey: '3. 下のキーを入力します。',
    key: '引き継ぎキー',
    keyHint: '文字列と一緒に送らないでください。前の画面に戻るとキーは消えます。',
    showKey: 'キーを表示',
    pasteLead:
      '元の端末から送った文字列をコピーし、元の端末に表示されているキーを入力してください。',
    pasteHint: 'この端末にあるメモはそのまま残ります。',
    paste: '貼り付けて引き継ぐ',
    added: (count) =>
      count > 0 ? `秘密メモを${count}件引き継ぎました。` : 'すべて引き継ぎ済みです。',
    problems: {
      notMemos:
        'クリップボードに引き継ぎ用の文字列がありません。元の端末から送った文字列をコピーし、確認が出たらペーストを許可してください。',
      cutShort: '文字列が途中で切れています。「:end」まですべてコピーしてください。',
      newerVersion:
        '新しいバージョンのなじみで作られた文字列です。この端末のアプリを更新してください。',
      invalidKey: 'キーは20文字の英数字です。',
      wrongKey: 'キーが一致しません。元の端末の表示を確認してください。',
      otherAccount: '別のアカウントのメモです。元の端末と同じアカウントでログインしてください。',
    },
  },
};
