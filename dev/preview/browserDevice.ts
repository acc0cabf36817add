import { TextInput } from 'react-native';

import { createFakeDevice, type FakeDevice } from '../standIns';
import { PdfViewer } from './PdfViewer';

declare global {
  interface Window {
    /** Lets the browser tests control the device. */
    fakeDevice: FakeDevice;
  }
}

/** Returns stand-ins that keep their data in localStorage, so a reload is an app restart. */
export function createBrowserDevice(): FakeDevice {
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // On a phone, a multiline input grows with its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );

  window.fakeDevice = createFakeDevice(
    {
      listKeys: () => Object.keys(localStorage),
      getItem: (key) => localStorage.getItem(key),
      setItem: (key, value) => localStorage.setItem(key, value),
      removeItem: (key) => localStorage.removeItem(key),
    },
    PdfViewer,
  );
  return window.fakeDevice;
}
