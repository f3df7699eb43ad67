import { WORK_CLASS } from 'constants/workClasses';

const { unpaid, billable, included, goodwill, internal } = WORK_CLASS;

/**
 * A freelance designer's clients. Each project runs from `daysAgo[0]` to `daysAgo[1]` days before
 * today, and its `tasks` are [category, workClass, minutes, note]. A project without a name stands
 * for the client's work outside any project.
 */
export const SAMPLE_CLIENTS = [
  {
    name: 'Harbor Studio',
    rate: 80,
    note: 'Pays on time. Raise the number of revision rounds before the next contract.',
    projects: [
      {
        name: 'Brand refresh',
        scopeNote: 'Logo, color palette and type. Two rounds of revisions.',
        fixedFee: 2400,
        agreedHours: 30,
        daysAgo: [50, 0],
        tasks: [
          ['other', included, 150, 'Logo concepts'],
          ['other', included, 120, 'Color palette and type pairing'],
          ['meeting', included, 60, 'Design review'],
          ['revision', unpaid, 90, 'Another round of logo colors'],
          ['revision', unpaid, 60, 'Wordmark spacing, after sign-off'],
          ['call', unpaid, 30, 'Unplanned call about the board’s feedback'],
          ['revision', goodwill, 20, 'Email signature'],
        ],
      },
      {
        name: 'Spring catalog',
        scopeNote: '24 pages from supplied copy and photos.',
        status: 'closed',
        daysAgo: [122, 51],
        tasks: [
          ['other', billable, 180, 'Page layouts'],
          ['meeting', billable, 60, 'Proof review'],
          ['revision', billable, 90, 'Corrections from the proof'],
          ['revision', unpaid, 45, 'Swapped photos after approval'],
        ],
      },
    ],
  },
  {
    name: 'Alder Dental',
    projects: [
      {
        name: 'Website',
        scopeNote: 'Five pages and a booking form. Content edits are not included.',
        daysAgo: [110, 0],
        tasks: [
          ['other', billable, 150, 'Treatment page templates'],
          ['other', billable, 120, 'Booking form'],
          ['meeting', included, 45, 'Weekly check-in'],
          ['support', unpaid, 30, 'Changed the opening hours'],
          ['support', unpaid, 45, 'Fixed the reception’s email'],
          ['travel', goodwill, 45, 'Drove over to photograph the practice'],
        ],
      },
    ],
  },
  {
    name: 'Kiln Bakery',
    projects: [
      {
        name: 'Packaging',
        scopeNote: 'Three bag sizes and one label, ready for print.',
        rate: 90,
        daysAgo: [85, 0],
        tasks: [
          ['other', billable, 120, 'Bag illustrations'],
          ['revision', included, 90, 'Label corrections'],
          ['meeting', billable, 60, 'Paper samples'],
          ['call', unpaid, 20, 'Chased the printer on their behalf'],
          ['quoting', unpaid, 40, 'Priced a gift box they did not order'],
        ],
      },
    ],
  },
  {
    name: 'Northgate Cycles',
    projects: [
      {
        daysAgo: [122, 0],
        tasks: [
          ['meeting', billable, 90, 'Campaign planning'],
          ['other', billable, 120, 'Window posters'],
          ['call', goodwill, 15, 'Advice on a print shop'],
        ],
      },
    ],
  },
  {
    name: 'My business',
    projects: [
      {
        daysAgo: [122, 0],
        tasks: [
          ['admin', internal, 30, 'Bookkeeping'],
          ['admin', internal, 45, 'Portfolio update'],
        ],
      },
    ],
  },
  {
    name: 'Fernhill Books',
    archived: true,
    projects: [
      {
        daysAgo: [122, 90],
        tasks: [
          ['other', billable, 120, 'Event flyers'],
          ['revision', unpaid, 30, 'New date on the flyer'],
        ],
      },
    ],
  },
];
