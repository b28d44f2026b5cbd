import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from './Sharing';

// Shared files stay in the cache folder, because the receiving app may read them much later.
export const phoneSharing: Sharing = {
  async shareAsImage(view) {
    // Without `useRenderInContext`, iOS gives a blank image for a view taller than the screen.
    const path = await captureRef(view, { format: 'png', useRenderInContext: true });
    // iOS gives a bare path and Android a URL.
    const url = path.startsWith('file://') ? path : `file://${path}`;
    await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareJsonFile(name, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // Any type is allowed, because chat apps and cloud drives relabel JSON files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
