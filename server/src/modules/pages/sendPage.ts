import type { Response } from 'express';
import type { Language, LocalizedText } from '../../lib/language.ts';
import { html, type SafeHtml } from './html.ts';

// Replaces helmet's default, whose upgrade-insecure-requests breaks the assets of a page served over HTTP.
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; script-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'self'";

const TAGLINE: LocalizedText = {
  tr: 'Rampa: kaykay mağazası, spot haritası ve videolar.',
  en: 'Rampa: a skate shop, a spot map and videos.',
};
const OPEN_IN_APP: LocalizedText = { tr: 'Uygulamada aç', en: 'Open in the app' };
const OPEN_GRAPH_LOCALE: LocalizedText = { tr: 'tr_TR', en: 'en_US' };

/** What a messaging app shows for the page's link. Each URL is absolute. */
interface LinkPreview {
  url: string;
  description: string;
  imageUrl?: string;
  videoUrl?: string;
}

export interface PageContent {
  language: Language;
  title: string;
  /** The children of `<main>`; public/page.css holds the classes. */
  body: SafeHtml;
  preview?: LinkPreview;
  status?: number;
}

function renderPreviewTags(title: string, language: Language, preview: LinkPreview): SafeHtml {
  const properties = {
    site_name: 'Rampa',
    locale: OPEN_GRAPH_LOCALE[language],
    type: preview.videoUrl ? 'video.other' : 'website',
    title,
    description: preview.description,
    url: preview.url,
    image: preview.imageUrl,
    video: preview.videoUrl,
    'video:type': preview.videoUrl && 'video/mp4',
  };
  return html`
    <meta name="description" content="${preview.description}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${Object.entries(properties).map(
      ([name, content]) => content && html`<meta property="og:${name}" content="${content}" />`,
    )}
  `;
}

/** `deepLinkPath` follows `rampa://`, such as `videos/ID`. */
export function renderOpenInAppLink(language: Language, deepLinkPath: string): SafeHtml {
  return html`<a class="button" href="rampa://${deepLinkPath}">${OPEN_IN_APP[language]}</a>`;
}

/** Sends a page in Rampa's layout. Pages run no script. */
export function sendPage(response: Response, { language, title, body, preview, status = 200 }: PageContent): void {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#080c16" />
        <title>${title} · Rampa</title>
        ${preview ? renderPreviewTags(title, language, preview) : html`<meta name="robots" content="noindex" />`}
        <link rel="icon" href="/static/icon.png" />
        <link rel="stylesheet" href="/static/page.css" />
      </head>
      <body>
        <header><img src="/static/wordmark.png" alt="Rampa" /></header>
        <main>${body}</main>
        <footer>${TAGLINE[language]}</footer>
      </body>
    </html>`;
  response
    .status(status)
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Cache-Control': 'no-store' })
    .type('html')
    .send(page.markup);
}
