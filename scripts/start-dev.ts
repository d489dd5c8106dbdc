import { concurrently } from 'concurrently';

import { DEV_API_PORT } from '@/dev/config';

import { DEVELOPMENT_ENVIRONMENT, FLASK_ARGUMENTS, PYTHON, runPython } from './server-process';

runPython(['dev/sample_flyers/prepare_database.py']);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `${PYTHON} ${FLASK_ARGUMENTS.join(' ')} run --reload --port ${DEV_API_PORT}`,
      env: DEVELOPMENT_ENVIRONMENT,
    },
    { name: 'app', command: 'expo start dev --dev-client' },
  ],
  // Raw output keeps Expo's keyboard commands working.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);
result.catch(() => {
  process.exitCode = 1;
});
