import type { ComponentType } from 'react';
import type { MapServices } from './MapServices';
import type { PaymentServices } from './PaymentServices';
import type { PushServices } from './PushServices';

export interface TokenStorage {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface DatePickerProps {
  title: string;
  /** A calendar day, as "2027-01-10". */
  day: string;
  onSelect: (day: string) => void;
  onDismiss: () => void;
}

/** What only the device can provide. Each entry point builds one and passes it to App. */
export interface AppServices extends MapServices, PaymentServices, PushServices {
  apiUrl: string;
  tokenStorage: TokenStorage;
  /** Returns the function that unsubscribes. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
  shareText: (message: string) => Promise<void>;
  shareFile: (file: { name: string; mimeType: string; content: string }) => Promise<void>;
  openSettings: () => Promise<void>;
  appendFile: (formData: FormData, fieldName: string, file: LocalFile) => Promise<void>;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
