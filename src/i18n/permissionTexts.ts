import type { Language } from '../../domain/language';

const en = {
  NSCameraUsageDescription:
    'Najimi uses the camera to scan the QR code of a friend or a shop. No picture is kept.',
  NSLocationWhenInUseUsageDescription:
    'Najimi uses your location to list the bars around you. Other users never see where you are.',
  NSFaceIDUsageDescription: 'Najimi uses Face ID so that only you can open your hidden memos.',
};

/** iOS shows these in its own prompts, so they go into the build rather than into the catalogues. */
export const permissionTexts: Record<Language, typeof en> = {
  en,
  ja: {
    NSCameraUsageDescription:
      '飲み友やお店のQRコードを読み取るためにカメラを使用します。画像は保存されません。',
    NSLocationWhenInUseUsageDescription:
      '近くのお店を表示するために位置情報を使用します。現在地がほかのユーザーに知られることはありません。',
    NSFaceIDUsageDescription: '秘密メモをあなただけが開けるように、Face IDを使用します。',
  },
};
