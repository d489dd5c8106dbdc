import type { PermissionStatus } from '@/lib/services/platform';

export interface FakePermission {
  permission: PermissionStatus;
  /** What the user answers to the system prompt, which appears only while undetermined. */
  promptAnswer: PermissionStatus;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export function createFakePermission(permission: PermissionStatus): FakePermission {
  const fake: FakePermission = {
    permission,
    promptAnswer: 'granted',
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptAnswer;
      return fake.permission;
    },
  };
  return fake;
}
