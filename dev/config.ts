import type { AppConfig } from '@/lib/services/platform';

// macOS reserves port 5000, which is Flask's default, for AirPlay.
export const DEV_API_PORT = 5050;

export const DEV_CONFIG: AppConfig = {
  appVersion: '1.0.0',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  catalogLabel: 'Sample data',
};
