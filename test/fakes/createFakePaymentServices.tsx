export function createFakePaymentServices() {
  return {};
}
