import type { Language } from '../../lib/language.ts';
import { html } from './html.ts';
import { renderOpenInAppLink, type PageContent } from './sendPage.ts';

const TEXTS = {
  tr: {
    title: 'Bu sayfa artık yok',
    explanation: 'Yayından kaldırılmış ya da bağlantı eksik kopyalanmış olabilir. Yenilerine uygulamada göz at.',
  },
  en: {
    title: 'This page is no longer here',
    explanation: 'It may have been taken down, or the link may be incomplete. See what is new in the app.',
  },
};

export function createNotFoundPage(language: Language): PageContent {
  const { title, explanation } = TEXTS[language];
  const body = html`
    <img class="illustration" src="/static/not-found.webp" alt="" />
    <h1>${title}</h1>
    <p>${explanation}</p>
    ${renderOpenInAppLink(language, '')}
  `;
  return { language, title, body, status: 404 };
}
