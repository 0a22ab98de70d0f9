import type { ComponentType } from 'react';

export interface BankPageProps {
  /** The bank's 3D Secure page. It can hold card data, so it must not be cached. */
  html: string;
  /** Resolves the relative URLs of `html`. */
  baseUrl: string;
  label: string;
  onNavigate: (url: string) => void;
  onLoadError: () => void;
  /** The main frame's `url` answered with a status of 400 or above. */
  onHttpError: (url: string) => void;
  /** The page linked to a bank app that could not be opened. */
  onAppLinkError: () => void;
}

export interface PaymentServices {
  BankPage: ComponentType<BankPageProps>;
}
