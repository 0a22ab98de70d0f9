/** `device` is reported on subscription, and so is `launchTap`, the tap that started the app. */
export function createFakePushServices({ permission = 'granted', device, launchTap } = {}) {
  const createSubscription = (initialValue) =>
    jest.fn((listener) => {
      if (initialValue) listener(initialValue);
      return () => undefined;
    });

  const push = {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => (permission = permission === 'blocked' ? 'blocked' : 'granted')),
    setChannels: jest.fn(async () => undefined),
    unregister: jest.fn(async () => undefined),
    subscribeToDevice: createSubscription(device),
    subscribeToArrivals: createSubscription(),
    subscribeToTaps: createSubscription(launchTap),
  };
  return { push };
}
