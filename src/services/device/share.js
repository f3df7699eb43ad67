import { shareAsync } from 'expo-sharing';

/** The system share sheet. It takes the file's name from `uri`. */
export const share = {
  async shareFile({ uri, mimeType }) {
    await shareAsync(uri, { mimeType });
    // shareAsync resolves with the same value after a cancel and after a completed share.
    return 'unknown';
  },
};
