/** The stored value of each class, by the short key that totals and color tones use. */
export const WORK_CLASS = {
  unpaid: 'unpaid_out_of_scope',
  billable: 'billable',
  included: 'included',
  goodwill: 'goodwill',
  awaiting: 'awaiting_approval',
  internal: 'internal',
};

export const WORK_CLASSES = [
  {
    key: 'unpaid',
    value: WORK_CLASS.unpaid,
    label: 'Unpaid, out of scope',
    shortLabel: 'Unpaid',
    description: 'Extra work nobody pays for',
    icon: 'alert-circle',
    hasValue: true,
  },
  {
    key: 'billable',
    value: WORK_CLASS.billable,
    label: 'Billable',
    shortLabel: 'Billable',
    description: 'You will charge for it',
    icon: 'cash',
    hasValue: true,
  },
  {
    key: 'included',
    value: WORK_CLASS.included,
    label: 'Included in price',
    shortLabel: 'Included',
    description: 'Part of what you agreed',
    icon: 'checkmark-circle',
    hasValue: true,
  },
  {
    key: 'goodwill',
    value: WORK_CLASS.goodwill,
    label: 'Goodwill',
    shortLabel: 'Goodwill',
    description: 'You chose to give it away',
    icon: 'heart',
    hasValue: true,
  },
  {
    key: 'awaiting',
    value: WORK_CLASS.awaiting,
    label: 'Awaiting approval',
    shortLabel: 'Awaiting',
    description: 'The client has yet to say yes',
    icon: 'hourglass',
    hasValue: true,
  },
  {
    key: 'internal',
    value: WORK_CLASS.internal,
    label: 'Internal',
    shortLabel: 'Internal',
    description: 'For your own business',
    icon: 'briefcase',
    hasValue: false,
  },
];

/** Describes an activity whose workClass is null. It is totaled with awaiting approval. */
export const UNCLASSIFIED = {
  key: 'awaiting',
  value: null,
  label: 'Unclassified',
  shortLabel: 'Unclassified',
  description: 'No class chosen yet',
  icon: 'help-circle',
  hasValue: true,
};

export const WORK_CLASS_BY_VALUE = new Map(
  [...WORK_CLASSES, UNCLASSIFIED].map((workClass) => [workClass.value, workClass]),
);

/** The workClass values that count as awaiting classification. */
export const AWAITING_CLASSES = [WORK_CLASS.awaiting, null];
