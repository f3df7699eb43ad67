import { createActivity, createTimer } from '../test/factories';

export const getEmptyDataset = () => ({});

/** Returns a `getDataset` that adds an activity on the sample's first project. */
export function addActivity(fields, createRecord = createActivity) {
  return (dataset) => {
    const { id: projectId, clientId } = dataset.projects[0];
    const activity = createRecord({ clientId, projectId, category: 'revision', ...fields });
    return { ...dataset, activities: [...dataset.activities, activity] };
  };
}

/** Returns a `getDataset` that adds a running timer on the sample's first project. */
export function addTimer(fields) {
  return addActivity(
    { time: '13:35:42', note: 'Third round of logo colors', ...fields },
    createTimer,
  );
}

/** Returns a `getDataset` that changes the given settings. */
export function changeSettings(fields) {
  return (dataset) => ({ ...dataset, settings: { ...dataset.settings, ...fields } });
}
