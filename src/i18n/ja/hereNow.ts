import { NEARBY_RADIUS } from '../../../domain/geo';
import type { Strings } from '../en';

const reach = `${NEARBY_RADIUS}m以内`;

export const hereNow: Strings['hereNow'] = {
  title: 'いまここ',
  status: {
    asking: '現在地を確認中…',
    locating: '現在地を確認中…',
    slow: '現在地を確認中…',
    found: `周辺${reach}`,
    missing: '現在地が不明です',
    approximate: 'おおよその位置情報のみ',
    denied: '位置情報がオフです',
  },
  countrywide: '全国から検索',
  tapToCheckIn: 'タップでチェックイン',
  nearest: (count) => `近い順に${count}件`,
  lookAgain: '現在地を更新',
  narrow: '店名で絞り込む',
  search: '店名で検索',
  widen: '全国から探す',
  enterMyself: '自分で入力する',
  headings: {
    own: 'なじみの店',
    recent: '最近のお店',
    drinking: 'バー・居酒屋',
    other: 'その他の飲食店',
  },
  categories: { bar: 'バー', izakaya: '居酒屋', restaurant: '飲食店', cafe: 'カフェ' },
  noPosition: {
    denied: '位置情報の利用が許可されていないため、現在地を取得できません。',
    approximate: 'おおよその位置ではお店を特定できません。「正確な位置情報」をオンにしてください。',
    missing:
      '現在地を取得できませんでした。端末の位置情報をオンにするか、入口の近くでお試しください。',
  },
  locating: '現在地を取得しています…',
  slow: '地下や屋内では時間がかかることがあります。\n店名でも検索できます。',
  searching: '検索しています…',
  typeToSearch: { title: '店名で探せます', message: '店名かよみがなを2文字以上入力してください。' },
  elsewhere: 'ほかのお店は店名で検索できます',
  offline: { title: '検索には通信が必要です', message: '手入力なら圏外でも登録できます。' },
  nothingNearby: (besidesMine) => ({
    title: besidesMine ? 'ほかのお店は見つかりません' : '近くにお店が見つかりません',
    message: '店名で検索するか、自分で入力してください。',
  }),
  noMatchNearby: {
    title: `${reach}には見つかりません`,
    message: '範囲を広げて探せます。',
  },
  noMatch: {
    title: '見つかりませんでした',
    message: '別の書き方で探すか、自分で入力してください。',
  },
  credits: (sources) => `店舗データ：${sources}`,
};
