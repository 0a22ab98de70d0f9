import type { Response } from 'express';
import type { Language, LocalizedText } from '../../lib/language.ts';
import { html } from '../pages/html.ts';

const MESSAGE: LocalizedText = { tr: "Rampa'ya dönülüyor…", en: 'Returning to Rampa…' };

/**
 * The last page of 3D Secure. The app reads the result from the API, so the page holds neither data nor controls, and
 * any page may frame it, as some banks' pages do.
 */
export function sendResultPage(response: Response, language: Language): void {
  const page = html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Rampa</title>
      <body style="margin: 40vh 0 0; background: #080c16; color: white; font: 16px system-ui; text-align: center">
        ${MESSAGE[language]}
      </body>
    </html>`;
  response.removeHeader('X-Frame-Options');
  response
    .set('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'")
    .type('html')
    .send(page.markup);
}
