// Replaces only notifee's native module, so that its JavaScript validation still runs.
// Import this file before anything that imports notifee.

import { NativeModules } from 'react-native';

export const displayedNotifications = new Map<string, any>();
export const triggerNotifications = new Map<string, { notification: any; trigger: any }>();

const CANCEL_TRIGGERS_ONLY = 2;

export const notifeeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async (_channel: object) => undefined),
  getInitialNotification: jest.fn(async (): Promise<object | null> => null),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  displayNotification: async (notification: any) => {
    displayedNotifications.set(notification.id, notification);
  },
  createTriggerNotification: async (notification: any, trigger: any) => {
    triggerNotifications.set(notification.id, { notification, trigger });
  },
  getDisplayedNotifications: async () => [...displayedNotifications.keys()].map((id) => ({ id })),
  getTriggerNotificationIds: async () => [...triggerNotifications.keys()],
  // iOS
  cancelTriggerNotification: async (id: string) => triggerNotifications.delete(id),
  cancelNotification: (id: string) => notifeeModule.cancelAllNotificationsWithIds([id], 0),
  // Android
  cancelAllNotificationsWithIds: async (ids: string[], notificationType: number) => {
    for (const id of ids) {
      triggerNotifications.delete(id);
      if (notificationType !== CANCEL_TRIGGERS_ONLY) displayedNotifications.delete(id);
    }
  },
};

NativeModules.NotifeeApiModule = notifeeModule;

beforeEach(() => {
  displayedNotifications.clear();
  triggerNotifications.clear();
  notifeeModule.createChannel.mockClear();
  notifeeModule.getInitialNotification.mockResolvedValue(null);
});
