import { AWAITING_CLASSES, UNCLASSIFIED, WORK_CLASSES } from 'constants/workClasses';

/** The choices of the class filter. Each `value` is an ActivityFilter's `workClasses`. */
export const CLASS_CHOICES = [
  ...[...WORK_CLASSES, UNCLASSIFIED].map((choice) => ({ ...choice, value: [choice.value] })),
  {
    key: 'awaiting',
    value: AWAITING_CLASSES,
    label: 'Awaiting classification',
    description: 'Unclassified or awaiting approval',
    icon: 'file-tray-full',
  },
];

/** Returns the choice whose value holds exactly `workClasses`. */
export function findClassChoice(workClasses) {
  return CLASS_CHOICES.find(
    ({ value }) =>
      value.length === workClasses.length && value.every((item) => workClasses.includes(item)),
  );
}
