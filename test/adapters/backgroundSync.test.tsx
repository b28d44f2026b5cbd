import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createRegistry } from '../../src/api/client';
import { createPhoneReminders } from '../../src/services/reminders/phoneReminders';
import { createFakePhone } from '../support/fakePhone';
import { aListedCar, NOW } from '../support/vehicles';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: () => {} }) }));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: () => {},
  requestWidgetUpdate: () => {},
}));
jest.mock('../../src/services/reminders/phoneReminders', () => ({
  createPhoneReminders: jest.fn(),
}));
jest.mock('../../src/api/client', () => {
  const actual = jest.requireActual('../../src/api/client');
  return { ...actual, createRegistry: jest.fn(actual.createRegistry) };
});

const phone = createFakePhone([aListedCar('2027-01-17')]);
const runTask = () => defineTask.mock.lastCall[1]();

// The system loads the entry file and runs the task, and never mounts a screen.
beforeAll(async () => {
  jest.useFakeTimers({ now: NOW });
  await AsyncStorage.multiSet([...phone.storage.values]);
  createRegistry.mockReturnValue(phone.registry);
  createPhoneReminders.mockReturnValue(phone.reminders);
  jest.requireActual('../../index');
});

test('the entry file defines the task, and registers it to run about daily', () => {
  const [name] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 720 });
});

test('the task has saved the new date and its reminders by the time it ends', async () => {
  phone.ministry.faults = {};
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(await AsyncStorage.getItem('betokef.vehicles')).toContain('"testDueDate":"2027-05-30"');
  expect(phone.reminderTimes()).toEqual(['2027-05-16 09:00', '2027-05-30 09:00']);
});

test('the task reports an outage as a failure', async () => {
  phone.ministry.faults = { all: 'serverError' };
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
