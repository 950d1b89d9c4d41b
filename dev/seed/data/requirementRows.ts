import type { Gender, LifestyleTag, Occupation, PropertyType } from '@barsati/domain';

export interface RequirementRow {
  person: [name: string, gender: Gender, occupation: Occupation];
  city: string;
  localityNames: string[];
  propertyType: PropertyType | null;
  budget: [min: number, max: number];
  lifestyleTags: LifestyleTag[];
  note: string;
}

/** Model-written sample requirements, newest first. */
export const REQUIREMENT_ROWS: RequirementRow[] = [
  {
    person: ['Ishita Sen', 'female', 'professional'],
    city: 'Bengaluru',
    localityNames: ['Koramangala', 'HSR Layout'],
    propertyType: 'room',
    budget: [12000, 16000],
    lifestyleTags: ['veg', 'early_sleeper', 'non_smoker', 'tidy'],
    note: 'Moving from Kolkata for a product role. Happy to look for a 2 BHK together.',
  },
  {
    person: ['Kabir Malhotra', 'male', 'student'],
    city: 'Bengaluru',
    localityNames: ['BTM Layout', 'Jayanagar'],
    propertyType: 'pg',
    budget: [8000, 10000],
    lifestyleTags: ['veg', 'wfh'],
    note: "Starting my master's soon. I cook most evenings and keep the kitchen clean.",
  },
  {
    person: ["Tara D'Souza", 'female', 'professional'],
    city: 'Bengaluru',
    localityNames: ['Indiranagar', 'Domlur'],
    propertyType: 'flat',
    budget: [25000, 45000],
    lifestyleTags: ['pet_lover', 'non_smoker', 'social'],
    note: 'I come with a calm, house-trained beagle.',
  },
  {
    person: ['Nandini Gowda', 'female', 'student'],
    city: 'Bengaluru',
    localityNames: ['Koramangala', 'BTM Layout'],
    propertyType: 'pg',
    budget: [7000, 11000],
    lifestyleTags: ['veg', 'quiet', 'early_sleeper'],
    note: 'Second year of law. I need meals and a desk.',
  },
  {
    person: ['Tenzin Dorjee', 'male', 'professional'],
    city: 'Bengaluru',
    localityNames: ['Ejipura', 'Bellandur'],
    propertyType: null,
    budget: [10000, 15000],
    lifestyleTags: ['non_veg', 'fitness', 'non_smoker'],
    note: 'Out by eight and back by seven. I cycle to work.',
  },
  {
    person: ['Harpreet Kaur', 'female', 'professional'],
    city: 'Bengaluru',
    localityNames: ['Whitefield'],
    propertyType: 'room',
    budget: [13000, 18000],
    lifestyleTags: ['night_owl', 'wfh', 'no_alcohol'],
    note: 'I work US hours, so I need a flat that is quiet in the mornings.',
  },
  {
    person: ['Omkar Joshi', 'male', 'professional'],
    city: 'Pune',
    localityNames: ['Baner', 'Wakad'],
    propertyType: 'room',
    budget: [10000, 14000],
    lifestyleTags: ['veg', 'fitness', 'non_smoker'],
    note: 'Away trekking on most weekends.',
  },
  {
    person: ['Zoya Merchant', 'female', 'professional'],
    city: 'Mumbai',
    localityNames: ['Andheri West', 'Bandra West'],
    propertyType: 'room',
    budget: [22000, 30000],
    lifestyleTags: ['night_owl', 'social', 'pet_lover'],
    note: 'Film editor with odd hours and good headphones.',
  },
  {
    person: ['Abhishek Jha', 'male', 'student'],
    city: 'Delhi',
    localityNames: ['Mukherjee Nagar'],
    propertyType: 'pg',
    budget: [6000, 9000],
    lifestyleTags: ['veg', 'quiet', 'no_alcohol'],
    note: 'Preparing for the civil services exam.',
  },
  {
    person: ['Sravani Reddy', 'female', 'professional'],
    city: 'Hyderabad',
    localityNames: ['Gachibowli', 'Kondapur'],
    propertyType: null,
    budget: [12000, 20000],
    lifestyleTags: ['non_veg', 'early_sleeper', 'tidy'],
    note: 'Looking for a gated community near my office.',
  },
];
