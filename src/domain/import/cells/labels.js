import { WORK_CLASSES } from 'constants/workClasses';

import { createKeywordIndex, normalizeKeyword } from '../keywords';

const BILLING_STATUS_BY_KEYWORD = createKeywordIndex({
  billable: `yes, y, true, 1, 1.0, x, ✓, billable, ja, j, wahr, oui, vrai, sí, verdadero, vero, sim,
    verdadeiro, waar, tak`,
  nonBillable: `no, n, false, 0, 0.0, non-billable, not billable, nein, falsch, non, faux, falso,
    não, nee, onwaar, nej, nie`,
});

const WORK_CLASS_BY_KEYWORD = new Map(
  WORK_CLASSES.flatMap(({ value, label, shortLabel }) =>
    [value, label, shortLabel].map((name) => [normalizeKeyword(name), value]),
  ),
);

const CATEGORY_BY_KEYWORD = createKeywordIndex({
  call: 'call, calls, anruf, telefonat, appel, llamada, chiamata, chamada',
  meeting: 'meeting, meetings, besprechung, réunion, riunione, reunião, vergadering, möte',
  revision: 'revision, revisions, korrektur, überarbeitung, revisione, revisão',
  travel:
    'travel, traveling, travelling, anfahrt, fahrt, reise, déplacement, viaje, viaggio, viagem',
  quoting: `quoting, quote, quotes, estimate, proposal, angebot, devis, presupuesto, preventivo,
    orçamento, offerte`,
  support: 'support, soporte, supporto, suporte',
  admin: `admin, administration, verwaltung, administración, amministrazione, administração,
    administratie`,
});

/** Parses a Billable cell. Returns 'billable', 'nonBillable', or null for an unknown word. */
export function parseBillingStatus(text) {
  return text === ''
    ? 'nonBillable'
    : (BILLING_STATUS_BY_KEYWORD.get(normalizeKeyword(text)) ?? null);
}

/** Returns the work class whose value or label is `text`, or null. */
export function parseWorkClass(text) {
  return WORK_CLASS_BY_KEYWORD.get(normalizeKeyword(text)) ?? null;
}

/** Returns the first category that a word of `text` names, or null. */
export function findCategory(text) {
  const keywords = normalizeKeyword(text).split(' ');
  return keywords.map((keyword) => CATEGORY_BY_KEYWORD.get(keyword)).find(Boolean) ?? null;
}
