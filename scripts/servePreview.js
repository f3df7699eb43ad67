// A script, because npm has no cross-platform way to pass an environment variable as an argument.
const { execSync } = require('node:child_process');

const { PREVIEW_PORT } = require('./previewPort');

execSync(`expo serve dev/dist --port ${PREVIEW_PORT}`, { stdio: 'inherit' });
