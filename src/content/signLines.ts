/** By how many signs the Moon stands past the person's own, with the old theme of that place. */
export const WESTERN_LINES: readonly string[] = [
  'The Moon is back in your own sign, as it is for two or three days a month.',
  'Just past your sign, the Moon is in the old place of belongings and worth.',
  'Two signs on from yours lie neighbours, errands and everyday talk.',
  'A quarter turn from your sign, tradition puts home and where you come from.',
  'This sign shares your element. Old charts keep it for play and making things.',
  'Almost across from you, the Moon passes through daily work and habit.',
  'The Moon faces your sign from across the sky, in the seat of other people.',
  'On its way back to you, the Moon starts with what is shared, owed or unsaid.',
  'In your element again, the Moon has reached the place of journeys and beliefs.',
  'Three quarters of the way round from you stands the work you are known for.',
  'Friends and hopes belong here, two signs short of your own.',
  'Yours is the next sign. This last stretch is kept for solitude and sleep.',
];

/** By how far apart two animals stand: the person's `{own}`, and the `{host}` paired with the Moon's sign. */
export const CHINESE_LINES: readonly string[] = [
  'This sign shares its month with the {own}, so the Moon is your guest.',
  'The Moon is next door to the {own}, in the sign paired with the {host}.',
  'Two doors from the {own}, the {host} has the Moon to stay.',
  'This sign goes with the {host}, who sees the {own} side on.',
  'The {host} keeps this sign, and is an old ally of the {own}.',
  'It is a long walk from the {own} to the {host}, where the Moon is lodging.',
  'The {own} and the {host} face each other, and the Moon is on the far side.',
];
