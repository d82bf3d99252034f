const cityIds = { lisbon: 2267057, leeds: 2644688, toronto: 6167865 };

export const moderatorContact = 'moderator@example.com';

/** By username. The phone numbers are in a range that is reserved for fiction. */
export const demoPeople = {
  sam: {
    displayName: 'Sam',
    description: 'an adult in Lisbon',
    contact: 'sam@example.com',
    age: 29,
    cityId: cityIds.lisbon,
  },
  maya: {
    displayName: 'Maya',
    description: 'an adult in Lisbon',
    contact: '+12025550111',
    age: 31,
    cityId: cityIds.lisbon,
  },
  lena: {
    displayName: 'Lena',
    description: 'a Pro',
    contact: '+12025550112',
    age: 36,
    cityId: cityIds.lisbon,
  },
  priya: {
    displayName: 'Priya',
    description: 'an adult in Toronto',
    contact: '+12025550113',
    age: 27,
    cityId: cityIds.toronto,
  },
  jon: {
    displayName: 'Jon',
    description: 'an adult in Leeds',
    contact: '+12025550114',
    age: 42,
    cityId: cityIds.leeds,
  },
  omar: {
    displayName: 'Omar',
    description: 'an adult in Lisbon',
    contact: '+12025550115',
    age: 24,
    cityId: cityIds.lisbon,
  },
  zoe: {
    displayName: 'Zoe',
    description: 'a teen',
    contact: 'zoe@example.com',
    age: 15,
    cityId: cityIds.leeds,
  },
  kit: {
    displayName: 'Kit',
    description: 'a teen',
    contact: '+12025550116',
    age: 16,
    cityId: cityIds.leeds,
  },
};

export type DemoName = keyof typeof demoPeople;
export type DemoPerson = (typeof demoPeople)[DemoName];
