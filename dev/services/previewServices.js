import { encodeHex } from 'utils/encodeHex';

import DatePicker from './DatePicker';
import { files, print, share } from './files';
import { locale } from './locale';

const crypto = {
  createId: () => window.crypto.randomUUID(),
  createSalt: async () => encodeHex(window.crypto.getRandomValues(new Uint8Array(16))),
  async hashText(text) {
    const digest = await window.crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return encodeHex(new Uint8Array(digest));
  },
};

/** Creates the browser stand-ins for the `services` prop of App. */
export function createPreviewServices(store) {
  return {
    store,
    files,
    share,
    print,
    crypto,
    locale,
    DatePicker,
    // A browser has no haptics, app switcher or native splash screen.
    haptics: { playFeedback() {} },
    screenPrivacy: { async enableProtection() {}, async disableProtection() {} },
    splash: { hide() {} },
    // A browser's Date follows the system's zone without a reload.
    timeZone: { isStale: () => false, reloadApp: async () => window.location.reload() },
  };
}
