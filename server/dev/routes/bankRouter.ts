import express, { Router } from 'express';
import { z } from 'zod';
import { createNotFoundError } from '../../src/http/ApiError.ts';
import { parseInput } from '../../src/http/parseInput.ts';
import { html } from '../../src/modules/pages/html.ts';
import { BANK_DECISIONS } from '../../test/support/FakePaymentProvider.ts';
import type { DevDependencies } from '../createDevDependencies.ts';

const decisionSchema = z.object({ decision: z.enum(BANK_DECISIONS) });

/** Receives the choice made on the fake bank's page and, like a bank, has the browser post the signed callback. */
export function createBankRouter({ paymentProvider }: DevDependencies): Router {
  return Router().post('/:attemptId', express.urlencoded(), (request, response) => {
    const { decision } = parseInput(decisionSchema, request.body);
    const callback = paymentProvider.completeChallenge(request.params.attemptId, decision);
    if (!callback) throw createNotFoundError('payment attempt', request.params.attemptId);

    const inputs = Object.entries(callback.fields).map(
      ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
    );
    const page = html`<!doctype html>
      <body onload="document.forms[0].submit()">
        <form method="post" action="${callback.path}">${inputs}</form>
      </body>`;
    response.type('html').send(page.markup);
  });
}
