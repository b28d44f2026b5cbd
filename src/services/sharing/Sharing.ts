import type { RefObject } from 'react';
import type { View } from 'react-native';

interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** The system's share sheet and file picker. Sharing also resolves when the user cancels. */
export interface Sharing {
  shareAsImage(view: RefObject<View | null>): Promise<void>;
  shareJsonFile(name: string, text: string): Promise<void>;
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
