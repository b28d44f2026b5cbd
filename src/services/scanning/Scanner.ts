import type { ComponentType } from 'react';

import type { Box, Size } from '../../domain/scan/geometry';
import type { TextLine } from '../../domain/scan/plateReading';
import type { Permission } from '../permission';

export interface CameraProps {
  /** The size of the preview, and the part of it to read. */
  view: Size;
  frame: Box;
  isTorchOn: boolean;
  /** Called for each picture, with the text that was recognised inside the frame. */
  onText(lines: TextLine[]): void;
  onFailure(): void;
}

export interface Scanner {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Fills its parent, and reads pictures for as long as it is mounted. */
  Camera: ComponentType<CameraProps>;
  /** The text of a photo that the user picks. Null when the user cancels. */
  readSavedPhoto(): Promise<TextLine[] | null>;
}
