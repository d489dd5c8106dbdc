import { useEffect, useState } from 'react';

import type { PermissionStatus } from '@/lib/services/platform';
import { useServices } from '@/lib/services/services';

export interface CameraAccess {
  status: 'checking' | 'ready' | 'denied' | 'failed';
  markFailed(): void;
  retry(): void;
}

/** Requests the permission on mount, and reads it again on each foreground. */
export function useCameraAccess(): CameraAccess {
  const { camera, errorReporter, lifecycle } = useServices();
  const [status, setStatus] = useState<CameraAccess['status']>('checking');

  useEffect(() => {
    function applyPermission(permission: Promise<PermissionStatus>): void {
      permission.then(
        (value) => setStatus(value === 'granted' ? 'ready' : 'denied'),
        (error: unknown) => {
          errorReporter.report(error);
          setStatus('failed');
        },
      );
    }
    applyPermission(camera.requestPermission());
    return lifecycle.onForeground(() => applyPermission(camera.getPermission()));
  }, [camera, errorReporter, lifecycle]);

  return { status, markFailed: () => setStatus('failed'), retry: () => setStatus('ready') };
}
