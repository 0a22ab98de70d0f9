import NetInfo from '@react-native-community/netinfo';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { AppServices } from '../AppServices';
import { NativeBankPage } from './NativeBankPage';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeMapServices } from './nativeMapServices';
import { nativePushServices } from './nativePushServices';
import { assertFileExists, deleteStoredPhotos } from './photoFiles';

const TOKEN_KEY = 'sessionToken';

export function createNativeServices(apiUrl: string): AppServices {
  const sharedFilesDirectory = new Directory(Paths.cache, 'shared');
  // The default reachability check calls a third party; the API client's own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    ...nativeMapServices,
    ...nativePushServices,
    apiUrl: apiUrl.replace(/\/+$/, ''),
    BankPage: NativeBankPage,
    DatePicker: NativeDatePicker,
    tokenStorage: {
      read: () => SecureStore.getItemAsync(TOKEN_KEY),
      write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
      async clear() {
        await SecureStore.deleteItemAsync(TOKEN_KEY);
        // Exported files and draft photos hold the user's data, so they go with the token.
        if (sharedFilesDirectory.exists) sharedFilesDirectory.delete();
        deleteStoredPhotos();
      },
    },
    subscribeToConnectivity: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    openSettings: () => Linking.openSettings(),
    async shareText(message) {
      await Share.share({ message });
    },
    async shareFile({ name, mimeType, content }) {
      sharedFilesDirectory.create({ idempotent: true });
      const file = new File(sharedFilesDirectory, name);
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    appendFile(formData, fieldName, { uri, name, mimeType }) {
      assertFileExists(uri);
      // React Native's FormData streams a file from `{ uri, name, type }`, which the DOM types do not describe.
      formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
      return Promise.resolve();
    },
  };
}
