import { h } from 'preact';
import { renderToString } from 'preact-render-to-string';
import type { Letter } from './types';

/** Inline, because mail programs drop style sheets. */
const STYLES = {
  page: 'margin:0;padding:24px 16px;background:#FAFAFA;color:#212121;font:16px/1.5 Helvetica,Arial,sans-serif',
  card: 'max-width:480px;margin:auto;padding:32px;border:1px solid #E0E0E0;border-radius:16px;background:#FFFFFF',
  heading: 'margin:0 0 16px;font-size:24px;line-height:1.25;color:#014F8F',
  button:
    'display:inline-block;margin:8px 0;padding:12px 24px;border-radius:10px;background:#01589F;color:#FFFFFF;font-weight:bold;text-decoration:none',
  code: 'padding:16px;border-radius:10px;background:#E3F2FD;color:#014F8F;font:bold 28px Menlo,Consolas,monospace;letter-spacing:3px;text-align:center',
  footnote: 'margin-bottom:0;font-size:13px;color:#616161',
};

export function asHtml({ heading, paragraphs, button, code, footnote }: Letter): string {
  const card = h(
    'div',
    { style: STYLES.card },
    h('h1', { style: STYLES.heading }, heading),
    ...paragraphs.map((paragraph) => h('p', null, paragraph)),
    button && h('a', { href: button.url, style: STYLES.button }, button.label),
    code && h('p', { style: STYLES.code }, code),
    footnote && h('p', { style: STYLES.footnote }, footnote),
  );
  const page = h('html', { lang: 'en' }, h('body', { style: STYLES.page }, card));
  return `<!doctype html>${renderToString(page)}`;
}

export function asText({ heading, paragraphs, button, code, footnote }: Letter): string {
  return [heading, ...paragraphs, button && `${button.label}:\n${button.url}`, code, footnote]
    .filter(Boolean)
    .join('\n\n');
}
