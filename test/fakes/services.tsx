import { TextInput } from 'react-native';

import { DEV_CONFIG } from '@/dev/config';
import { createStandIns, type DeviceSetup } from '@/dev/stand-ins';
import { createEmitter } from '@/dev/stand-ins/emitter';
import type { DatePickerProps } from '@/lib/services/native-views';
import type { ConfirmOptions } from '@/lib/services/platform';
import type { PickedFile, SharedFile } from '@/lib/services/sharing';

import { createFakeFileStore } from './file-store';
import { createFakeSyncStore } from './sync-store';

/** Typing a `YYYY-MM-DD` date into it picks that date. */
function FakeDatePicker({ label, value, onChange, onClose }: DatePickerProps) {
  function pickDate(date: string) {
    onChange(date);
    onClose();
  }
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={pickDate} />;
}

export function createFakeServices(setup: DeviceSetup, catalogReply: unknown) {
  const foreground = createEmitter();
  let idCount = 0;
  return {
    ...createStandIns(setup),
    catalogClient: {
      fetchCatalog: jest.fn(async (_since: string | null) => {
        if (!catalogReply) throw new TypeError('Network request failed');
        return catalogReply;
      }),
    },
    config: { ...DEV_CONFIG, catalogLabel: null },
    createId: () => `id-${++idCount}`,
    DatePicker: FakeDatePicker,
    dialogs: { confirm: jest.fn(async (_options: ConfirmOptions) => true), alert: jest.fn() },
    errorReporter: { report: jest.fn() },
    fileStore: createFakeFileStore(),
    lifecycle: { onForeground: foreground.subscribe, emitForeground: foreground.emit },
    sharing: {
      shareText: jest.fn(async (_text: string) => {}),
      shareFile: jest.fn(async (_file: SharedFile) => {}),
      pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
      copyText: jest.fn(async (_text: string) => {}),
      readClipboard: jest.fn(async () => ''),
    },
    syncStore: createFakeSyncStore(),
    systemLinks: { openSettings: jest.fn(async () => {}), openUrl: jest.fn(async () => {}) },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
