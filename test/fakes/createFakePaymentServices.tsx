import { View } from 'react-native';

/** A test finds the page by its label and fires the events of BankPageProps on it. */
function FakeBankPage({ label, ...pageProps }) {
  return <View accessible aria-label={label} {...pageProps} />;
}

export function createFakePaymentServices() {
  return { BankPage: FakeBankPage };
}
