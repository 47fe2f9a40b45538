import type {Random} from './random';

const ADJECTIVES = [
  'Light-filled',
  'Thoughtfully updated',
  'Well-kept',
  'Move-in ready',
  'Quiet, comfortable',
  'Freshly painted',
];
const INTERIORS = [
  'Oak floors run through an open living and dining room with a gas fireplace.',
  'Tall windows keep the main room bright even in January.',
  'The living room has built-in shelves and space for a long dining table.',
  'Vaulted ceilings and a skylight make the main room feel generous.',
];
const KITCHENS = [
  'The kitchen was redone with quartz counters and an induction range.',
  'Cook at a wide island, with a pantry just around the corner.',
  'The kitchen has solid wood cabinets and a sunny breakfast nook.',
];
const EXTRAS = [
  'A new heat pump handles winter and summer alike.',
  'The west-facing deck catches the evening sun.',
  'Parking is wired for an EV charger.',
  'There is dry storage for bikes, skis and everything else.',
];
const SURROUNDINGS = [
  'Coffee, groceries and the library are a short walk away.',
  'Two blocks from a playground and a frequent bus downtown.',
  'Close to trails, schools and the weekend farmers market.',
];
const LOTS = [
  'Water, sewer and power are in the street, and a survey is on file.',
  'Gently sloped, with mature cedars along the back line.',
];

export function describeHome(
  random: Random,
  noun: string,
  neighborhoodName: string,
): string {
  const details = [INTERIORS, KITCHENS, EXTRAS, SURROUNDINGS].map(sentences =>
    random.pickItem(sentences),
  );
  return `${random.pickItem(ADJECTIVES)} ${noun} in ${neighborhoodName}. ${details.join(' ')}`;
}

export function describeLot(random: Random, neighborhoodName: string): string {
  return `Buildable lot in ${neighborhoodName}. ${random.pickItem(LOTS)} ${random.pickItem(SURROUNDINGS)}`;
}
