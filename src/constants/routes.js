/** Route names, each with its params. `filter` is an ActivityFilter from domain/activityFilter. */
export const ROUTES = {
  home: 'Home',
  timer: 'Timer',
  /** { activityId } edits; { date?, clientId?, templateId? } adds. */
  activityEdit: 'ActivityEdit',
  /** { activityId } */
  activitySplit: 'ActivitySplit',
  /** { filter? } */
  activityList: 'ActivityList',
  /** { createdAt? } limits the queue to one import. */
  classify: 'Classify',
  clients: 'Clients',
  archivedClients: 'ArchivedClients',
  /** { clientId } */
  clientDetail: 'ClientDetail',
  /** { clientId? } */
  clientEdit: 'ClientEdit',
  /** { clientId, projectId? } */
  projectEdit: 'ProjectEdit',
  /** { range? } */
  reports: 'Reports',
  /** { auditId? } */
  audit: 'Audit',
  /** { format?: 'csv' | 'text' | 'summary', range?, clientId? } */
  export: 'Export',
  settings: 'Settings',
  /** { shouldDisable? } */
  passcode: 'Passcode',
  backup: 'Backup',
  import: 'Import',
};
