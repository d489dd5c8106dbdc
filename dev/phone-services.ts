import { createNativeServices } from '@/lib/native/services';
import type { Services } from '@/lib/services/services';

import { DEV_CONFIG } from './config';
import { createFakeBilling } from './stand-ins/billing';

/** A development build has the real bindings, but no store product to buy. */
export function createPhoneServices(): Services {
  const services = createNativeServices();
  return { ...services, billing: createFakeBilling(services.clock, {}), config: DEV_CONFIG };
}
