import type {PermissionName, Permissions, PermissionState} from '@core/device';

export interface FakePermissions extends Permissions {
  states: Record<PermissionName, PermissionState>;
  /** The user's answer to a prompt. The default is `granted`. */
  answers: Partial<Record<PermissionName, PermissionState>>;
  prompts: PermissionName[];
  settingsOpenCount: number;
  isAllowed(name: PermissionName): boolean;
  assertAllowed(name: PermissionName): void;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    states: {
      contacts: 'denied',
      location: 'denied',
      microphone: 'denied',
      notifications: 'granted',
    },
    answers: {},
    prompts: [],
    settingsOpenCount: 0,
    isAllowed: name =>
      ['granted', 'limited'].includes(permissions.states[name]),
    assertAllowed(name) {
      if (!permissions.isAllowed(name)) {
        throw new Error(`Permission ${name} is ${permissions.states[name]}`);
      }
    },
    checkPermission: async name => permissions.states[name],
    async requestPermission(name) {
      if (permissions.states[name] === 'denied') {
        permissions.prompts.push(name);
        permissions.states[name] = permissions.answers[name] ?? 'granted';
      }
      return permissions.states[name];
    },
    async openSettings() {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}
