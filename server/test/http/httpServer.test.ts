import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createHttpServer } from '../../src/http/createHttpServer.ts';

describe('createHttpServer', () => {
  it('constructs requests and responses with the prototypes that Express assigns', async () => {
    const app = express().get('/', (request, response) => response.json(request.query));
    const httpServer = createHttpServer(app);
    let prototypes;
    httpServer.prependListener('request', (...messages) => (prototypes = messages.map(Object.getPrototypeOf)));

    await supertest(httpServer).get('/?size=8').expect(200, { size: '8' });

    expect([prototypes[0] === app.request, prototypes[1] === app.response]).toEqual([true, true]);
  });

  it('waits for a 200 MB video that arrives at 0.5 Mbit/s', () => {
    const uploadDurationMs = ((200 * 2 ** 20 * 8) / 500_000) * 1000;

    expect(createHttpServer(express()).requestTimeout).toBeGreaterThan(uploadDurationMs);
  });

  it('waits at most a minute for the headers', () => {
    expect(createHttpServer(express()).headersTimeout).toBe(60_000);
  });
});
