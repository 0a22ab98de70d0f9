import express, { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../src/http/parseInput.ts';
import { runSweeps } from '../../src/jobs/worker.ts';
import { FAULTS } from '../../test/support/FakePaymentProvider.ts';
import type { DevDependencies } from '../createDevDependencies.ts';
import { createBankRouter } from './bankRouter.ts';

const clockAdvanceSchema = z.object({ minutes: z.number().min(0).max(1_000_000) });
const paymentFaultsSchema = z.partialRecord(z.enum(['authorize', 'retrieve', 'cancel', 'refund']), z.enum(FAULTS));

export function createDevRouter(dependencies: DevDependencies): Router {
  return Router()
    .get('/outbox', (_request, response) => {
      response.set('Cache-Control', 'no-store').json({ items: dependencies.outbox.messages });
    })
    .post('/clock/advance', express.json(), async (request, response) => {
      dependencies.clock.advanceMinutes(parseInput(clockAdvanceSchema, request.body).minutes);
      await runSweeps(dependencies);
      response.json({ now: dependencies.clock.now() });
    })
    .put('/payment-faults', express.json(), (request, response) => {
      dependencies.paymentProvider.faults = parseInput(paymentFaultsSchema, request.body);
      response.status(204).end();
    })
    .use('/bank', createBankRouter(dependencies));
}
