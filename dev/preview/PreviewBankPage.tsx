import type { BankPageProps } from '../../src/services/PaymentServices';

/** A cross-origin frame does not report its URL, so the result arrives only through the app's polling of the order. */
export function PreviewBankPage({ html, baseUrl, label }: BankPageProps) {
  return (
    <iframe
      title={label}
      sandbox="allow-forms allow-scripts"
      srcDoc={`<base href="${baseUrl}">${html}`}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
