import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NativeBankPage } from './NativeBankPage';

// Only the native module is replaced, so the library's own URL whitelist and event handling run.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: jest.fn() },
}));

const { shouldStartLoadWithLockIdentifier } = jest.requireMock(
  'react-native-webview/lib/NativeRNCWebViewModule',
).default;
const LOCK_IDENTIFIER = 1;

function renderBankPage() {
  const handlers = { onNavigate: jest.fn(), onLoadError: jest.fn(), onHttpError: jest.fn(), onAppLinkError: jest.fn() };
  render(<NativeBankPage html="<p>Bank</p>" baseUrl="https://api.example.com" label="Bank" {...handlers} />);
  return handlers;
}

function fireNativeEvent(eventName, nativeEvent) {
  const event = { nativeEvent, persist: jest.fn(), isDefaultPrevented: () => false };
  fireEvent(screen.getByLabelText('Bank'), eventName, event);
}

const requestLoad = (url) => fireNativeEvent('shouldStartLoadWithRequest', { url, lockIdentifier: LOCK_IDENTIFIER });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

it('loads the HTML without a cache or stored form data', () => {
  renderBankPage();

  expect(screen.getByLabelText('Bank').props).toMatchObject({
    incognito: true,
    newSource: { html: '<p>Bank</p>', baseUrl: 'https://api.example.com' },
  });
});

it.each(['https://bank.example.com/3ds', 'https://api.example.com/payments/callback', 'about:blank'])(
  'loads %s in the web view',
  (url) => {
    renderBankPage();

    requestLoad(url);

    expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(true, LOCK_IDENTIFIER);
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

it.each([
  ['bankapp://approve?id=7', 'bankapp://approve?id=7'],
  ['intent://approve?id=7#Intent;scheme=bankapp;package=com.example.bank;end', 'bankapp://approve?id=7'],
  ['intent://approve#Intent;package=com.example.bank;scheme=bankapp;end', 'bankapp://approve'],
])('hands %s to the system as %s', (url, expectedUrl) => {
  renderBankPage();

  requestLoad(url);

  expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, LOCK_IDENTIFIER);
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('neither loads nor opens a file URL', () => {
  renderBankPage();

  requestLoad('file:///data/example.txt');

  expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, LOCK_IDENTIFIER);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it('reports a bank app that is not installed', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  const { onAppLinkError } = renderBankPage();

  requestLoad('bankapp://approve');
  await jest.advanceTimersByTimeAsync(0);

  expect(onAppLinkError).toHaveBeenCalled();
});

it('reports the URL of a loaded page', () => {
  const { onNavigate } = renderBankPage();

  fireNativeEvent('loadingFinish', { url: 'https://api.example.com/payments/result' });

  expect(onNavigate).toHaveBeenCalledWith('https://api.example.com/payments/result');
});

it('reports the URL of a page with an error status', () => {
  const { onHttpError } = renderBankPage();

  fireNativeEvent('httpError', { url: 'https://api.example.com/payments/callback', statusCode: 400 });

  expect(onHttpError).toHaveBeenCalledWith('https://api.example.com/payments/callback');
});

it('reports a page that fails to load', () => {
  const { onLoadError } = renderBankPage();

  fireNativeEvent('loadingError', { url: 'https://bank.example.com/3ds', code: -2, description: 'Name not resolved' });

  expect(onLoadError).toHaveBeenCalled();
});
