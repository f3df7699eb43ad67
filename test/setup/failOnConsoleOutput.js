import { format } from 'node:util';

const messages = [];

for (const method of ['log', 'info', 'warn', 'error']) {
  console[method] = (...args) => messages.push(`console.${method}: ${format(...args)}`);
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
