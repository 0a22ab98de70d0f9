import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { BankPageProps } from '../PaymentServices';

const WEB_URL_PATTERN = /^(https?|about|data|blob):/i;
const LOCAL_URL_PATTERN = /^(file|content|javascript):/i;
const INTENT_URL_PATTERN = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);/;

/** Linking does not parse Android's `intent://pay#Intent;scheme=bank;end`, so it is rewritten as `bank://pay`. */
const toAppUrl = (url: string) => {
  const match = INTENT_URL_PATTERN.exec(url);
  return match ? `${match[2]}:${match[1]}` : url;
};

export function NativeBankPage(props: BankPageProps) {
  const { html, baseUrl, label, onNavigate, onLoadError, onHttpError, onAppLinkError } = props;

  function openInSystem(url: string) {
    const appUrl = toAppUrl(url);
    if (!LOCAL_URL_PATTERN.test(appUrl)) Linking.openURL(appUrl).catch(onAppLinkError);
  }

  function shouldLoad({ url }: { url: string }): boolean {
    const isWebUrl = WEB_URL_PATTERN.test(url);
    if (!isWebUrl) openInSystem(url);
    return isWebUrl;
  }

  return (
    <WebView
      accessibilityLabel={label}
      source={{ html, baseUrl }}
      // A URL outside the whitelist goes to `Linking.canOpenURL`, which is false for a scheme the app does not declare.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoad}
      onOpenWindow={({ nativeEvent }) => openInSystem(nativeEvent.targetUrl)}
      onNavigationStateChange={({ url }) => onNavigate(url)}
      onError={onLoadError}
      onHttpError={({ nativeEvent }) => onHttpError(nativeEvent.url)}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
      incognito
      startInLoadingState
    />
  );
}
