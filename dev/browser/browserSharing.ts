import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '../../src/services/sharing/Sharing';

function download(name: string, href: string) {
  Object.assign(document.createElement('a'), { download: name, href }).click();
}

/** A browser has no share sheet, so what is shared is downloaded. */
export const browserSharing: Sharing = {
  async shareAsImage(view) {
    download('betokef-report.png', await captureRef(view, { format: 'png', result: 'data-uri' }));
  },

  async shareJsonFile(name, text) {
    download(name, URL.createObjectURL(new Blob([text], { type: 'application/json' })));
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
