import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';
import type { Article } from '../../domain/article';
import { pickLanguage, type Language } from '../../domain/language';

const STYLE = `
body { max-width: 40rem; margin: 0 auto; padding: 8px 20px 48px; background: #0F0F14; color: #C5C3CA; font: 16px/1.7 system-ui, sans-serif }
nav { display: flex; gap: 16px; align-items: center; border-bottom: 1px solid #2F2F38 }
nav b { flex: 1; color: #FF6230; letter-spacing: 0.08em }
nav a { padding: 12px 0; color: inherit }
h1, h2 { color: #FAF8F5; line-height: 1.4 }
h1 { font-size: 1.6rem }
h2 { margin-top: 32px; font-size: 1.1rem }`;

const element = (tag: string, text: string): string => `<${tag}>${escapeHtml(text)}</${tag}>`;

/** Answers a browser, in the language that `?lang=` or else the browser asks for. */
export function sendArticle(
  request: Request,
  response: Response,
  article: Record<Language, Article>,
): void {
  const language = pickLanguage([String(request.query.lang), ...request.acceptsLanguages()]);
  const { title, lead, sections } = article[language];
  const body = sections.flatMap(({ heading, paragraphs }) => [
    element('h2', heading),
    ...paragraphs.map((paragraph) => element('p', paragraph)),
  ]);
  response.type('html').send(`<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element('title', `${title} · Najimi`)}
<style>${STYLE}</style>
<nav><b>NAJIMI なじみ</b><a href="?lang=en" lang="en">English</a><a href="?lang=ja" lang="ja">日本語</a></nav>
<main>
${[element('h1', title), element('p', lead), ...body].join('\n')}
</main>
</html>`);
}
