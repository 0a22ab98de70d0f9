import type { ApiError } from '../../http/ApiError.ts';
import type { Language } from '../../lib/language.ts';
import { html } from '../pages/html.ts';
import type { PageContent } from '../pages/sendPage.ts';
import type { DeletionStatus } from './deleteAccount.ts';
import { DELETION_PAGE_TEXTS } from './deletionPageTexts.ts';

function renderError(language: Language, error: ApiError | undefined, invalidInputText: string) {
  if (!error) return null;
  const { errors, unknownError } = DELETION_PAGE_TEXTS[language];
  const text = error.code === 'validation_failed' ? invalidInputText : (errors.get(error.code) ?? unknownError);
  return html`<p class="error" role="alert">${text}</p>`;
}

export function createRecipientPage(language: Language, recipient = '', error?: ApiError): PageContent {
  const texts = DELETION_PAGE_TEXTS[language];
  const body = html`
    <h1>${texts.title}</h1>
    <p>${texts.introduction}</p>
    <section class="card">
      <h2>${texts.deletedHeading}</h2>
      <p>${texts.deletedData}</p>
      <h2>${texts.keptHeading}</h2>
      <p>${texts.keptData}</p>
    </section>
    <form method="post" action="/account/delete">
      <label for="recipient">${texts.recipientLabel}</label>
      <input
        id="recipient"
        name="recipient"
        value="${recipient}"
        maxlength="254"
        autocomplete="username"
        autocapitalize="none"
        required
        ${error && 'autofocus'}
      />
      ${renderError(language, error, texts.invalidRecipient)}
      <button class="button">${texts.sendCode}</button>
    </form>
  `;
  return { language, title: texts.title, body, status: error?.status };
}

export function createCodePage(language: Language, recipient: string, error?: ApiError): PageContent {
  const texts = DELETION_PAGE_TEXTS[language];
  const body = html`
    <h1>${texts.codeTitle}</h1>
    <p>${texts.codeSentTo} <strong>${recipient}</strong></p>
    <form method="post" action="/account/delete/confirm">
      <input type="hidden" name="recipient" value="${recipient}" />
      <label for="code">${texts.codeLabel}</label>
      <input id="code" name="code" maxlength="16" inputmode="numeric" autocomplete="one-time-code" required autofocus />
      ${renderError(language, error, texts.invalidCode)}
      <button class="button danger">${texts.confirm}</button>
      <a class="button secondary" href="/account/delete">${texts.startAgain}</a>
    </form>
  `;
  return { language, title: texts.title, body, status: error?.status };
}

export function createResultPage(language: Language, result: DeletionStatus | 'not_found'): PageContent {
  const { title, body } = DELETION_PAGE_TEXTS[language].results[result];
  return {
    language,
    title,
    body: html`
      <h1>${title}</h1>
      <p>${body}</p>
    `,
  };
}
