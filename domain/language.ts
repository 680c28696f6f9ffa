export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of the user's language tags (`ja-JP`, `en`…) that Najimi speaks, or else English. */
export function pickLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.toLowerCase().split(/[-_]/)[0]),
  );
  return spoken[0] ?? 'en';
}
