import AppText from 'component/text/AppText';

import { createActivity, createTimer } from '../factories';
import { advanceTime, pressButton, renderApp, typeText } from '../renderApp';

// Nearly every component renders some text, so the texts rendered show which components were.
jest.mock('component/text/AppText', () =>
  jest.fn(jest.requireActual('component/text/AppText').default),
);

async function listTextsRenderedBy(performAction) {
  AppText.mockClear();
  await performAction();
  return AppText.mock.calls.map(([props]) => props.children);
}

beforeEach(() => renderApp({ activities: [createActivity(), createTimer({ time: '13:00' })] }));

test('a tick on Home renders only the clock', async () => {
  expect(await listTextsRenderedBy(() => advanceTime(1000))).toEqual(['1:00:01']);
});

test('a tick on the Timer screen renders only the clock and its value', async () => {
  await pressButton('1:00:00');
  const texts = await listTextsRenderedBy(() => advanceTime(1000));
  expect(new Set(texts)).toEqual(new Set(['1:00:01', '60.02 at 60.00/h']));
});

test('typing in a form does not render the screen beneath it', async () => {
  await pressButton('Add work');
  const texts = await listTextsRenderedBy(() => typeText('Note', 'a'));
  expect(texts).toContain('Note');
  expect(texts).not.toContain('Unpaid work this month');
});
