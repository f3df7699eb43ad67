import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

import { WORK_CLASS } from 'constants/workClasses';
import { buildActivity } from 'domain/activities';
import { buildClient } from 'domain/clients';
import { buildProject } from 'domain/projects';
import { DEFAULT_SETTINGS } from 'domain/schemas';
import { buildTiming } from 'domain/timing';
import { addCalendarDays, getLocalDate } from 'utils/calendar';
import { convertToEpochMs } from 'utils/wallClock';

import { createRandom } from './random';
import { SAMPLE_CLIENTS } from './sampleClients';

const DAY_COUNT = 122;
const BREAK_MS = 20 * 60_000;
const LATEST_CLASSES = [null, WORK_CLASS.awaiting, null];

/**
 * @param {Date} now
 * @returns {{ settings: object, clients: object[], projects: object[], activities: object[] }} A
 *   freelance designer's four months up to `now`.
 */
export function buildSampleDataset(now) {
  const random = createRandom(7);
  const settings = { ...DEFAULT_SETTINGS, defaultRate: 75, currency: 'USD' };
  const dataset = { settings, clients: [], projects: [], activities: [] };
  const workstreams = addClients(dataset, { now, createId: random.createId });

  for (let daysAgo = DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const date = addCalendarDays(getLocalDate(now), -daysAgo);
    if (daysAgo > 0 && isWeekend(parseISO(date))) continue;
    let startMs = convertToEpochMs({ date, time: '08:30' }, null);

    for (const { clientId, projectId, tasks, daysAgo: period } of workstreams) {
      if (daysAgo > period[0] || daysAgo < period[1] || random.getInteger(10) < 3) continue;
      const [category, workClass, minutes, note] = random.pickItem(tasks);
      const timing = buildTiming(startMs, minutes * 60);
      const endedAt = new Date(timing.endedAt);
      if (endedAt > now) break;
      const fields = { clientId, projectId, category, workClass, note, ...timing };
      dataset.activities.push(
        buildActivity(dataset, fields, { now: endedAt, createId: random.createId }),
      );
      startMs = endedAt.getTime() + BREAK_MS;
    }
  }

  leaveLatestUnclassified(dataset.activities);
  settings.lastBackupAt = dataset.activities.at(-20).createdAt;
  return dataset;
}

function addClients(dataset, context) {
  return SAMPLE_CLIENTS.flatMap(({ projects, ...clientFields }) => {
    const client = buildClient(clientFields, context);
    dataset.clients.push(client);
    return projects.map(({ daysAgo, tasks, ...fields }) => {
      const project = fields.name && buildProject({ ...fields, clientId: client.id }, context);
      if (project) dataset.projects.push(project);
      return { clientId: client.id, projectId: project?.id ?? null, daysAgo, tasks };
    });
  });
}

function leaveLatestUnclassified(activities) {
  activities
    .filter(({ projectId, workClass }) => projectId && workClass !== WORK_CLASS.unpaid)
    .slice(-LATEST_CLASSES.length - 2, -2)
    .forEach((activity, index) => {
      activity.workClass = LATEST_CLASSES[index];
    });
}
