import type { Response } from 'express';
import { LANGUAGES, type Language } from '../../lib/language.ts';
import { html } from '../pages/html.ts';

export const CALLBACK_PATH = '/payments/callback';
export const RESULT_PATH = '/payments/result';

interface PageTexts {
  heading: string;
  body?: string;
}

const RESULT_TEXTS: Record<Language, PageTexts> = {
  tr: { heading: "Rampa'ya dönülüyor…" },
  en: { heading: 'Returning to Rampa…' },
};

const CALLBACK_ERROR_TEXTS: Record<Language, PageTexts> = {
  tr: {
    heading: 'Ödemeni doğrulayamadık',
    body: 'Geri dön; siparişin ödenmediyse tekrar dene. Kartından iki kez çekim yapılmaz.',
  },
  en: {
    heading: "We couldn't confirm your payment",
    body: "Go back, and try again if your order is still unpaid. You won't be charged twice.",
  },
};

/** The app reads the result from the API, so a page holds neither data nor controls, and a bank's page may frame it. */
function sendPaymentPage(response: Response, language: Language, { heading, body }: PageTexts): void {
  const page = html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Rampa</title>
      <body
        style="margin: 30vh 24px 0; background: #080c16; color: white; font: 16px/1.5 system-ui; text-align: center"
      >
        <h1 style="margin: 0; font-size: 22px; line-height: 1.3">${heading}</h1>
        ${body && html`<p style="opacity: 0.75">${body}</p>`}
      </body>
    </html>`;
  response.removeHeader('X-Frame-Options');
  response
    .set('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'")
    .type('html')
    .send(page.markup);
}

/** The last page of 3D Secure. */
export function sendResultPage(response: Response, language: Language): void {
  sendPaymentPage(response, language, RESULT_TEXTS[language]);
}

/** A web view's Accept-Language is the phone's, so the callback URL carries the language that the shopper chose. */
export function buildCallbackUrl(publicUrl: string, language: Language): string {
  return `${publicUrl}${CALLBACK_PATH}?language=${language}`;
}

export function sendCallbackErrorPage(response: Response): void {
  const language = LANGUAGES.find((candidate) => candidate === response.req.query.language) ?? 'tr';
  sendPaymentPage(response, language, CALLBACK_ERROR_TEXTS[language]);
}
