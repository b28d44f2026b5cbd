import appConfig from '../../app.json';
import type { Device } from '../../src/services/device/Device';

const randomHexDigit = () => Math.floor(Math.random() * 16).toString(16);

export class FakeDevice implements Device {
  readonly appVersion = appConfig.expo.version;
  ticks = 0;
  settingsOpened = 0;
  readonly dialled: string[] = [];
  launchLink: string | null = null;
  openLink: (url: string) => void = () => {};

  newId = () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, randomHexDigit);

  tick = () => {
    this.ticks += 1;
  };

  openSettings = async () => {
    this.settingsOpened += 1;
  };

  dial = async (phoneNumber: string) => {
    this.dialled.push(phoneNumber);
  };

  applyTheme = () => {};

  onLink = (listener: (url: string) => void) => {
    this.openLink = listener;
    if (this.launchLink) listener(this.launchLink);
    return () => {
      this.openLink = () => {};
    };
  };
}
