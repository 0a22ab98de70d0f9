import type { AppServices } from '../../src/services/AppServices';
import { PreviewBankPage } from './PreviewBankPage';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewMapServices } from './previewMapServices';
import { previewPushServices } from './previewPushServices';
import { showBanner } from './showBanner';

const TOKEN_KEY = 'preview.token';

export const previewServices: AppServices = {
  ...previewMapServices,
  BankPage: PreviewBankPage,
  ...previewPushServices,
  // Each Chromium flow starts its own server and stores its address here.
  apiUrl: localStorage.getItem('preview.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  DatePicker: PreviewDatePicker,
  tokenStorage: {
    read: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
    write: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
    clear: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
  },
  // navigator.onLine is not read: it is false on a machine with only a loopback interface.
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
  openSettings: () => Promise.resolve(showBanner('Settings', "On a phone, this opens the app's system settings.")),
  shareText: (message) => Promise.resolve(showBanner('Share sheet', message)),
  shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return Promise.resolve();
  },
  async appendFile(formData, fieldName, { uri, name }) {
    const response = await fetch(uri);
    formData.append(fieldName, await response.blob(), name);
  },
};
