import escapeHtml from 'escape-html';
import { PROVIDER_TITLES, type ProviderName } from '../../domain/wire/social';

const HEAD = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local sign-in provider</title>
<style>
  body { max-width: 22rem; margin: 32px auto; padding: 0 20px; font: 16px/1.5 system-ui, sans-serif }
  form { display: grid; gap: 16px }
  [type=email], button { box-sizing: border-box; width: 100%; padding: 12px; font: inherit }
</style>`;

/** Posts back to the address it was served from. */
export function consentPage(provider: ProviderName): string {
  const title = PROVIDER_TITLES[provider];
  return `${HEAD}
<main>
<h1>Stand-in for ${title}</h1>
<p>This page is served from your own computer. Any address will do: it says who you are at ${title}.</p>
<form method="post">
  <label>Address <input type="email" name="email" value="${provider}@example.com" required></label>
  <label><input type="checkbox" name="verified" checked> Verified</label>
  <button>Approve</button>
  <button name="cancel" value="on" formnovalidate>Cancel</button>
</form>
</main>`;
}

/** OAuth's `form_post`: the browser posts the answer's query to the answer's address. */
export function formPostPage(answer: URL): string {
  const fields = [...answer.searchParams].map(
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return `${HEAD}
<form method="post" action="${escapeHtml(answer.origin + answer.pathname)}">${fields.join('')}</form>
<script>document.forms[0].submit()</script>`;
}
