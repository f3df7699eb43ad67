import { CATEGORIES } from 'constants/categories';
import { WORK_CLASS } from 'constants/workClasses';
import { buildActivity } from 'domain/activities';
import { buildClient } from 'domain/clients';
import { buildProject } from 'domain/projects';
import { DEFAULT_SETTINGS } from 'domain/schemas';
import { buildTiming } from 'domain/timing';

import { createRandom } from './random';

const HISTORY_MS = 5 * 365 * 24 * 3_600_000;
const MAX_GENERATED_DURATION_SEC = 5400;
const CLIENT_COUNT = 40;
const PROJECTS_PER_CLIENT = 3;
const { unpaid, billable, included } = WORK_CLASS;
const WEIGHTED_CLASSES = [...Object.values(WORK_CLASS), null, unpaid, included, billable, billable];
const NOTE_WORDS = ['logo', 'review,', 'café', 'follow-up', '"final"', 'round', 'client', '見積'];

/**
 * Generates random activities spread over the five years up to `now`, for timing the app.
 * @param {{ recordCount: number, seed: number, now: Date }} options
 * @returns {{ settings: object, clients: object[], projects: object[], activities: object[] }}
 */
export function generateDataset({ recordCount, seed, now }) {
  const { getInteger, pickItem, createId } = createRandom(seed);
  const pickRate = () => pickItem([null, null, (4000 + getInteger(8000)) / 100]);

  const clients = Array.from({ length: CLIENT_COUNT }, (_, index) =>
    buildClient({ name: `Client ${index + 1}`, rate: pickRate() }, { now, createId }),
  );
  const projects = Array.from({ length: CLIENT_COUNT * PROJECTS_PER_CLIENT }, (_, index) => {
    const fields = {
      clientId: clients[index % CLIENT_COUNT].id,
      name: `Project ${index + 1}`,
      rate: pickRate(),
      fixedFee: pickItem([null, 5000]),
    };
    return buildProject(fields, { now, createId });
  });
  const settings = { ...DEFAULT_SETTINGS, defaultRate: 75, currency: 'USD', roundingMinutes: 6 };
  const firstStartMs = now.getTime() - HISTORY_MS - MAX_GENERATED_DURATION_SEC * 1000;

  const activities = Array.from({ length: recordCount }, (_, index) => {
    // One in ten is logged late, so the stored order is not the order of time.
    const position = getInteger(10) === 0 ? Math.max(0, index - getInteger(200)) : index + 1;
    const startSec = Math.floor((firstStartMs + (position / recordCount) * HISTORY_MS) / 1000);
    const timing = buildTiming(startSec * 1000, 60 + getInteger(MAX_GENERATED_DURATION_SEC - 60));
    const project = pickItem(projects);
    const fields = {
      ...timing,
      clientId: project.clientId,
      projectId: getInteger(5) === 0 ? null : project.id,
      category: pickItem(CATEGORIES).value,
      workClass: pickItem(WEIGHTED_CLASSES),
      note: Array.from({ length: getInteger(12) }, () => pickItem(NOTE_WORDS)).join(' '),
    };
    const context = { now: new Date(timing.endedAt), createId };
    return buildActivity({ settings, clients, projects }, fields, context);
  });

  return { settings, clients, projects, activities };
}
