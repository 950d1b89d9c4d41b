import type { Amenity, ExtraCharge, ListingInput } from '@barsati/domain';

/** Each listing takes one entry of each list, in rotation. */
interface ListingTemplate {
  fields: Partial<ListingInput>;
  depositMonths: number;
  photoSets: string[][];
  amenitySets: Amenity[][];
  chargeSets: (ExtraCharge[] | null)[];
  descriptions: string[];
}

const ROOM: ListingTemplate = {
  fields: {
    propertyType: 'room',
    occupancy: 'single',
    bedroomCount: 3,
    posterRole: 'resident',
    noticePeriodDays: 30,
  },
  depositMonths: 2,
  photoSets: [
    ['bedroom-1', 'living-1', 'kitchen-1', 'study-1'],
    ['bedroom-2', 'living-2', 'study-2'],
    ['study-3', 'bedroom-3', 'kitchen-3'],
    ['bedroom-4', 'living-4', 'kitchen-4'],
    ['bedroom-5', 'living-5'],
    ['bedroom-3', 'living-3', 'kitchen-3'],
    ['study-2', 'bedroom-2'],
  ],
  amenitySets: [
    ['wifi', 'washing_machine', 'power_backup', 'parking'],
    ['wifi', 'ac', 'lift', 'washing_machine'],
    ['wifi', 'parking'],
  ],
  chargeSets: [
    [
      { type: 'maintenance', amount: 700, frequency: 'monthly' },
      { type: 'cook', amount: 1500, frequency: 'monthly' },
    ],
    [],
    [
      { type: 'electricity', amount: 600, frequency: 'monthly' },
      { type: 'setup', amount: 5000, frequency: 'one_time' },
    ],
    null,
  ],
  descriptions: [
    'East-facing room with a wardrobe and plenty of morning light. You would share the flat with two working people. A cook comes on weekdays.',
    'A flatmate is moving cities, so this room is free. We keep the common areas tidy and usually eat together on Sundays.',
    'The room is at the back of the building, away from the traffic. Groceries, a pharmacy and a bus stop are all within five minutes.',
    'The kitchen and living room are fully set up, so bring only your bags. Guests are fine with a little notice.',
    'We both work from home a few days a week, so weekdays are quiet. There is a terrace for laundry and evening chai.',
  ],
};

const FLAT: ListingTemplate = {
  fields: {
    propertyType: 'flat',
    occupancy: 'single',
    posterRole: 'owner',
    noticePeriodDays: 60,
    lockInMonths: 6,
  },
  depositMonths: 3,
  photoSets: [
    ['living-2', 'bedroom-2', 'study-2'],
    ['living-4', 'bedroom-4', 'kitchen-4'],
    ['living-1', 'bedroom-1', 'kitchen-1'],
    ['living-5', 'bedroom-5'],
    ['living-3', 'bedroom-3', 'kitchen-3', 'study-3'],
  ],
  amenitySets: [
    ['parking', 'lift', 'power_backup', 'wifi'],
    ['parking', 'ac', 'lift', 'power_backup', 'washing_machine'],
    ['parking', 'wifi'],
  ],
  chargeSets: [
    [
      { type: 'maintenance', amount: 2500, frequency: 'monthly' },
      { type: 'painting', amount: 12000, frequency: 'one_time' },
    ],
    [{ type: 'maintenance', amount: 1500, frequency: 'monthly' }],
    [],
    null,
  ],
  descriptions: [
    'Good cross-ventilation, a modular kitchen and water all day. I live nearby and see to repairs myself.',
    'Painted last month, with new fans and a geyser. Families and working people are equally welcome.',
    'A separate entrance and its own electricity meter. The last tenant stayed for four years.',
    'On a quiet cross street with a market around the corner. The agreement is for eleven months and can be renewed.',
  ],
};

const TWIN_PHOTO_SETS = [
  ['twin-5', 'living-5'],
  ['twin-1', 'study-1', 'kitchen-1'],
  ['twin-6'],
  ['twin-2', 'study-2', 'living-2'],
];

const PG: ListingTemplate = {
  fields: {
    propertyType: 'pg',
    occupancy: 'shared',
    posterRole: 'owner',
    noticePeriodDays: 15,
    lockInMonths: 0,
  },
  depositMonths: 1,
  photoSets: TWIN_PHOTO_SETS,
  amenitySets: [
    ['wifi', 'meals', 'washing_machine', 'power_backup'],
    ['wifi', 'meals', 'ac', 'lift'],
    ['wifi', 'meals', 'parking'],
  ],
  chargeSets: [
    [],
    [{ type: 'electricity', amount: 500, frequency: 'monthly' }],
    [{ type: 'food', amount: 2500, frequency: 'monthly' }],
  ],
  descriptions: [
    'Breakfast and dinner every day, and lunch at weekends. Rooms are cleaned daily, and everyone has a locker.',
    'A small PG run by our family, who live on the ground floor. There is hot water all day and no curfew.',
    'Each bed has its own desk and cupboard. The menu has both North and South Indian food.',
    'Biometric entry and a warden on site. Most residents are students or in their first job.',
  ],
};

function extendTemplate(template: ListingTemplate, fields: Partial<ListingInput>): ListingTemplate {
  return { ...template, fields: { ...template.fields, ...fields } };
}

export const LISTING_TEMPLATES = {
  room: ROOM,
  sharedRoom: {
    ...extendTemplate(ROOM, { occupancy: 'shared', peoplePerRoom: 2, bedroomCount: 2 }),
    photoSets: TWIN_PHOTO_SETS,
  },
  studio: extendTemplate(FLAT, { bedroomCount: 0 }),
  oneBhk: extendTemplate(FLAT, { bedroomCount: 1 }),
  twoBhk: extendTemplate(FLAT, { bedroomCount: 2 }),
  threeBhk: extendTemplate(FLAT, { bedroomCount: 3 }),
  singlePg: { ...extendTemplate(PG, { occupancy: 'single' }), photoSets: ROOM.photoSets },
  twinPg: extendTemplate(PG, { peoplePerRoom: 2 }),
  triplePg: extendTemplate(PG, { peoplePerRoom: 3 }),
};
export type TemplateName = keyof typeof LISTING_TEMPLATES;
