/** A repeated entry is drawn more often. */
export const COMPANIONS = [
  'Sam',
  'Sam',
  'Sam',
  'Priya',
  'Priya',
  'Sam and Priya',
  'Mum',
  'Mum & Dad',
  'Tomás',
  'Zoë, Tomás',
  'Work team',
];

export const NOTES = [
  'Window seat. Come before seven to skip the queue.',
  'Walked in without a booking and got the last table.',
  'Birthday dinner. They brought out a candle without being asked.',
  'Portions are huge. Share next time.',
  'Loud by eight, so ask for the back room.',
  'Sat at the counter and watched the kitchen. Best seats in the house.',
  'Slow service tonight, but they took the drinks off the bill.',
  'The lunch menu is much better value than dinner.',
  'Ask about the specials board. It isn’t on the menu.',
  'Cash only!',
  'Sheltered from the rain and stayed three hours.',
  'New menu since last time.\nStill worth the detour.',
  'Lovely staff. They remembered us.',
  'Book a week ahead for Saturdays.',
];
