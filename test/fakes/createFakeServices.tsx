import { createFakeMapServices } from './createFakeMapServices';
import { createFakePaymentServices } from './createFakePaymentServices';
import { createFakePushServices } from './createFakePushServices';

function createFakeTokenStorage(initialToken) {
  let storedToken = initialToken;
  return {
    read: async () => storedToken,
    write: async (token) => void (storedToken = token),
    clear: async () => void (storedToken = null),
  };
}

export function createFakeServices(token) {
  return {
    ...createFakeMapServices(),
    ...createFakePaymentServices(),
    ...createFakePushServices(),
    apiUrl: 'https://api.example.com',
    tokenStorage: createFakeTokenStorage(token),
    subscribeToConnectivity: () => () => undefined,
    shareText: jest.fn(async () => undefined),
    shareFile: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
    appendFile: jest.fn(async () => undefined),
    DatePicker: jest.fn(() => null),
  };
}
