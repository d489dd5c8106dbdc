import { FLASK_ARGUMENTS, runPython } from './server-process';

// INIT_CWD is the directory that npm was called from, which the caller's paths are relative to.
runPython([...FLASK_ARGUMENTS, ...process.argv.slice(2)], process.env.INIT_CWD);
