import { createIyzicoPaymentProvider } from '../../src/adapters/payment/iyzicoPaymentProvider.ts';

/** Points the server at `iyzicoMock` through the production client, so that the order builders pay through it. */
export function connectIyzicoMock(server, iyzicoMock) {
  server.dependencies.paymentProvider = {
    ...createIyzicoPaymentProvider(iyzicoMock.config),
    completeChallenge: (attemptId) => iyzicoMock.passChallenge(attemptId),
  };
}
