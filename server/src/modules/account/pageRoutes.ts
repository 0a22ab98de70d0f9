import { z } from 'zod';
import { ApiError } from '../../http/ApiError.ts';
import { defineRawRoute } from '../../http/defineRoute.ts';
import { parseInput } from '../../http/parseInput.ts';
import { requestCode } from '../auth/requestCode.ts';
import { verificationSchema } from '../auth/schemas.ts';
import { sendPage } from '../pages/sendPage.ts';
import { identifierSchema } from '../users/identifier.ts';
import { deleteAccountWithCode } from './deleteAccount.ts';
import { createCodePage, createRecipientPage, createResultPage } from './deletionPages.ts';

// The handlers validate the content, so that a mistake is answered with the form and not with JSON.
const recipientFormSchema = z.object({ recipient: z.string().max(254) });
const codeFormSchema = recipientFormSchema.extend({ code: z.string().max(16) });

const toIdentifierFields = (recipient: string) =>
  recipient.includes('@') ? { email: recipient } : { phone: recipient };

export const deletionPageRoutes = [
  defineRawRoute({
    method: 'get',
    path: '/account/delete',
    summary: 'Show the public account deletion page',
    access: 'public',
    contentType: 'text/html',
    handle: ({ language, response }) => sendPage(response, createRecipientPage(language)),
  }),
  defineRawRoute({
    method: 'post',
    path: '/account/delete',
    summary: 'Send a deletion code and show its form',
    access: 'public',
    body: recipientFormSchema,
    bodyEncoding: 'form',
    contentType: 'text/html',
    async handle({ body, language, request, response }, dependencies) {
      try {
        const { recipient } = await requestCode(dependencies, {
          identifier: parseInput(identifierSchema, toIdentifierFields(body.recipient)),
          purpose: 'deleteAccount',
          language,
          ipAddress: request.ip,
        });
        sendPage(response, createCodePage(language, recipient));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        sendPage(response, createRecipientPage(language, body.recipient, error));
      }
    },
  }),
  defineRawRoute({
    method: 'post',
    path: '/account/delete/confirm',
    summary: 'Delete the account that the deletion code was sent to',
    access: 'public',
    body: codeFormSchema,
    bodyEncoding: 'form',
    contentType: 'text/html',
    async handle({ body, language, response }, dependencies) {
      try {
        const verification = parseInput(verificationSchema, { ...toIdentifierFields(body.recipient), code: body.code });
        sendPage(response, createResultPage(language, await deleteAccountWithCode(dependencies, verification)));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        sendPage(response, createCodePage(language, body.recipient, error));
      }
    },
  }),
];
