import type { ComponentType } from 'react';

import type { Registry } from '../api/client';
import type { IsoDate } from '../domain/calendar';
import type { Device } from './device/Device';
import type { Reminders } from './reminders/Reminders';
import type { Scanner } from './scanning/Scanner';
import type { Sharing } from './sharing/Sharing';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { HomeWidget } from './widget/HomeWidget';

export interface DatePickerProps {
  title: string;
  initialDate: IsoDate;
  latestDate?: IsoDate;
  onPick(date: IsoDate): void;
  onDismiss(): void;
}

/** What the app needs with no screen mounted. */
export interface CoreServices {
  registry: Registry;
  storage: KeyValueStorage;
  reminders: Reminders;
  widget: HomeWidget;
  device: Device;
}

/** Everything that reaches outside the app. An entry point builds these and hands them in. */
export interface Services extends CoreServices {
  scanner: Scanner;
  sharing: Sharing;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
