import MarkdownIt, { type Token } from 'markdown-it';

const ALLOWED_LINK = /^(https?:\/\/|mailto:|tel:)./i;
/** An address as people type it, such as example.com/menu. */
const BARE_ADDRESS = /^([a-z\d-]+\.)+[a-z]{2,}([/?#]|$)/i;
/** The page around the content has the first two levels. */
const TOP_HEADING = 3;

const markdown = new MarkdownIt('zero', { breaks: true, linkify: true }).enable([
  'blockquote',
  'emphasis',
  'escape',
  'heading',
  'hr',
  'link',
  'linkify',
  'list',
  'newline',
]);

const encodeLink = markdown.normalizeLink.bind(markdown);
markdown.normalizeLink = (url) => encodeLink(BARE_ADDRESS.test(url) ? `https://${url}` : url);
markdown.validateLink = (url) => ALLOWED_LINK.test(url);

export type RichToken = Token;

/** Headings, emphasis, lists, quotes, rules and links. HTML stays text, and no image loads. */
export function parseRichText(source: string): RichToken[] {
  return markdown.parse(source, {});
}

/** HTML that is safe to put in a page. Links open beside it, so that a waiting room stays live. */
export function renderRichText(source: string): string {
  const tokens = parseRichText(source);
  for (const token of tokens.flatMap((block) => block.children ?? block)) {
    if (token.type.startsWith('heading_'))
      token.tag = `h${Math.max(TOP_HEADING, token.markup.length)}`;
    if (token.type !== 'link_open') continue;
    token.attrSet('target', '_blank');
    token.attrSet('rel', 'noopener noreferrer');
  }
  return markdown.renderer.render(tokens, markdown.options, {});
}
