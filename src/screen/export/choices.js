export const ALL_CLIENTS = { value: undefined, label: 'All clients' };
export const ALL_PROJECTS = { value: undefined, label: 'All projects' };

export const FILE_TYPES = [
  { value: 'pdf', label: 'PDF', description: 'A document to attach or print' },
  { value: 'txt', label: 'Text', description: 'To paste into an email' },
];

export const SEPARATORS = [
  { value: false, label: 'Comma', description: 'With decimal points, as in 62.50' },
  {
    value: true,
    label: 'Semicolon',
    description: 'With decimal commas, as in 62,50. For Excel in your region.',
  },
];
