/** @typedef {{ widthPt: number, heightPt: number, marginPt: number }} PageSetup In 1/72 inch. */

const MARGIN_PT = 48;
const A4_PAGE = { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT };
const LETTER_PAGE = { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/**
 * @param {?string} regionCode ISO 3166-1 alpha-2.
 * @returns {PageSetup} US Letter where that is the usual paper, and otherwise A4.
 */
export function getPageSetup(regionCode) {
  return LETTER_REGIONS.includes(regionCode) ? LETTER_PAGE : A4_PAGE;
}
