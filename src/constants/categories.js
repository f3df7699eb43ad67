export const CATEGORIES = [
  { value: 'call', label: 'Call', pluralLabel: 'Calls', icon: 'call' },
  { value: 'meeting', label: 'Meeting', pluralLabel: 'Meetings', icon: 'people' },
  { value: 'revision', label: 'Revision', pluralLabel: 'Revisions', icon: 'create' },
  { value: 'travel', label: 'Travel', pluralLabel: 'Travel', icon: 'car' },
  { value: 'quoting', label: 'Quoting', pluralLabel: 'Quoting', icon: 'calculator' },
  { value: 'support', label: 'Support', pluralLabel: 'Support', icon: 'help-buoy' },
  { value: 'admin', label: 'Admin', pluralLabel: 'Admin', icon: 'folder' },
  { value: 'other', label: 'Other', pluralLabel: 'Other', icon: 'ellipsis-horizontal' },
];

export const CATEGORY_BY_VALUE = new Map(CATEGORIES.map((category) => [category.value, category]));

export const DEFAULT_CATEGORY = 'call';
