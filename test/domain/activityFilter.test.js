import { AWAITING_CLASSES } from 'constants/workClasses';
import { filterDays } from 'domain/activityFilter';
import { flattenDays } from 'domain/activityLog';

import { createActivity, createData } from '../factories';

test.each([
  [{}, ['a', 'b', 'c']],
  [{ range: { startDate: '2027-01-02', endDate: '2027-01-03' } }, ['b', 'c']],
  [{ clientId: 'client-2' }, ['b']],
  [{ projectId: 'project-1' }, ['a']],
  [{ projectId: null }, ['b', 'c']],
  [{ workClasses: AWAITING_CLASSES }, ['c']],
  [{ category: 'travel' }, ['b', 'c']],
  [{ category: 'travel', clientId: 'client-1' }, ['c']],
])('the filter %j matches %j', (filter, expectedIds) => {
  const { activityLog } = createData({
    activities: [
      createActivity({ id: 'c', date: '2027-01-03', category: 'travel', workClass: null }),
      createActivity({ id: 'a', date: '2027-01-01', projectId: 'project-1' }),
      createActivity({ id: 'b', date: '2027-01-02', category: 'travel', clientId: 'client-2' }),
    ],
  });
  expect(flattenDays(filterDays(activityLog, filter)).map(({ id }) => id)).toEqual(expectedIds);
});
