import type { BankPageProps } from '../../src/services/PaymentServices';

/** A cross-origin frame does not report its URL, so the result arrives only through the app's polling of the order. */
export function PreviewBankPage({ html, baseUrl, label, onLoadError }: BankPageProps) {
  return (
    <iframe
      title={label}
      sandbox="allow-forms allow-scripts"
      srcDoc={`<base href="${baseUrl}">${html}`}
      // A frame hides its load errors too, so a page counts as failed when the server behind it does not answer.
      onLoad={() => void fetch(`${baseUrl}/health`).catch(onLoadError)}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
