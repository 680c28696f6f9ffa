import type { Strings } from '../en';

const when = (inDays: number): string => ['今日', '明日'][inDays] ?? `${inDays}日後`;

export const reminders: Strings['reminders'] = {
  title: '誕生日の通知',
  enabled: '誕生日を通知する',
  time: '通知する時刻',
  headsUp: '事前のお知らせ',
  headsUpChoice: (days) => (days === 0 ? 'なし' : `${days}日前`),
  onTheDay: '誕生日の当日',
  next: (day) => `次回：${day}`,
  noBirthdays: '飲み友の誕生日を登録すると届きます',
  exactAlarms: '時刻どおりに通知する',
  exactAlarmsHint: '「アラームとリマインダー」を許可しないと、最大1時間遅れることがあります',
  denied: '通知がオフのため、誕生日のお知らせが届きません。',
  allow: '許可する',
  failed: '誕生日の通知を設定できませんでした。',
  notification: {
    title: (inDays) => (inDays === 0 ? '今日は誕生日 🎂' : 'もうすぐ誕生日 🎂'),
    birthdays: (names, inDays) =>
      `${when(inDays)}は${names.map((name) => `「${name}」`).join('')}の誕生日です。`,
    openApp: 'この先も通知を受け取るには、なじみを開いてください。',
  },
};
