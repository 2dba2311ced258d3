import type { Response } from 'express';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { assetUrl } from './assets';

interface Page {
  language: string;
  title: string;
  content: VNode;
  /** These two name files in a `bundles` folder, without their endings. */
  stylesheet?: string;
  script?: string;
  /** What the script starts from. */
  data?: object;
}

export function sendPage(
  response: Response,
  { language, title, content, stylesheet = 'guest', script, data }: Page,
): void {
  const html = renderToString(
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <title>{title}</title>
        <link rel="icon" href={assetUrl(response, 'favicon.png')} />
        <link rel="stylesheet" href={assetUrl(response, `${stylesheet}.css`)} />
        {script && <script type="module" src={assetUrl(response, `${script}.js`)} />}
      </head>
      <body>
        <div id="page" data-start={data && JSON.stringify(data)}>
          {content}
        </div>
      </body>
    </html>,
  );
  response.type('html').send(`<!doctype html>${html}`);
}
