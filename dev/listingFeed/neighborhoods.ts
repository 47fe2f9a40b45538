import type {BoundingBox} from '@porchnote/contracts';

/** `bbox` lies inland, clear of Puget Sound and the lakes. */
export type Neighborhood = [
  name: string,
  city: string,
  zipCode: string,
  pricePerSqft: number,
  bbox: BoundingBox,
  firstHouseNumber: number,
  streets: string[],
];

// prettier-ignore
export const NEIGHBORHOODS: Neighborhood[] = [
  ['Ballard', 'Seattle', '98107', 520, [-122.396, 47.669, -122.368, 47.685], 1400, ['NW 58th St', 'NW 61st St', 'NW 64th St', 'NW 70th St']],
  ['Fremont', 'Seattle', '98103', 540, [-122.36, 47.654, -122.346, 47.664], 3600, ['Dayton Ave N', 'Evanston Ave N', 'Linden Ave N', 'Francis Ave N']],
  ['Wallingford', 'Seattle', '98103', 550, [-122.342, 47.655, -122.325, 47.668], 3900, ['Densmore Ave N', 'Burke Ave N', 'Bagley Ave N', 'Corliss Ave N']],
  ['Greenwood', 'Seattle', '98103', 450, [-122.365, 47.687, -122.346, 47.704], 100, ['N 83rd St', 'N 87th St', 'N 92nd St', 'N 101st St']],
  ['Queen Anne', 'Seattle', '98119', 620, [-122.371, 47.629, -122.35, 47.645], 1300, ['3rd Ave W', '6th Ave W', '9th Ave W', 'Warren Ave N']],
  ['Magnolia', 'Seattle', '98199', 570, [-122.406, 47.64, -122.387, 47.654], 2400, ['28th Ave W', '31st Ave W', '35th Ave W', '38th Ave W']],
  ['Capitol Hill', 'Seattle', '98112', 600, [-122.322, 47.617, -122.303, 47.627], 100, ['Federal Ave E', '13th Ave E', '17th Ave E', 'Malden Ave E']],
  ['Ravenna', 'Seattle', '98115', 520, [-122.312, 47.675, -122.291, 47.686], 6400, ['18th Ave NE', '21st Ave NE', '27th Ave NE', '32nd Ave NE']],
  ['Lake City', 'Seattle', '98125', 380, [-122.308, 47.712, -122.288, 47.731], 11500, ['23rd Ave NE', '27th Ave NE', '33rd Ave NE', '36th Ave NE']],
  ['Beacon Hill', 'Seattle', '98144', 410, [-122.316, 47.573, -122.304, 47.587], 1800, ['14th Ave S', '16th Ave S', '18th Ave S', '21st Ave S']],
  ['Columbia City', 'Seattle', '98118', 420, [-122.294, 47.55, -122.279, 47.565], 3100, ['S Hudson St', 'S Ferdinand St', 'S Dawson St', 'S Angeline St']],
  ['West Seattle', 'Seattle', '98116', 460, [-122.395, 47.556, -122.378, 47.579], 3200, ['39th Ave SW', '42nd Ave SW', '45th Ave SW', '48th Ave SW']],
  ['Lake Hills', 'Bellevue', '98007', 590, [-122.15, 47.598, -122.125, 47.614], 14400, ['SE 4th St', 'SE 8th St', 'SE 12th Pl', 'NE 2nd St']],
  ['Bridle Trails', 'Bellevue', '98005', 720, [-122.165, 47.634, -122.146, 47.65], 13300, ['NE 29th Pl', 'NE 32nd St', 'NE 36th St', 'NE 40th St']],
  ['Rose Hill', 'Kirkland', '98033', 560, [-122.18, 47.67, -122.165, 47.695], 12200, ['NE 75th St', 'NE 80th St', 'NE 95th St', 'NE 100th St']],
  ['Education Hill', 'Redmond', '98052', 530, [-122.124, 47.684, -122.104, 47.702], 16300, ['NE 95th St', 'NE 100th St', 'NE 104th St', 'NE 110th Way']],
  ['Richmond Highlands', 'Shoreline', '98133', 370, [-122.363, 47.752, -122.347, 47.768], 17000, ['Dayton Ave N', 'Fremont Ave N', 'Palatine Ave N', 'Linden Ave N']],
  ['Renton Highlands', 'Renton', '98056', 320, [-122.185, 47.491, -122.16, 47.508], 2600, ['NE 6th Pl', 'NE 8th St', 'NE 10th St', 'NE 16th St']],
  ['Gregory Heights', 'Burien', '98166', 310, [-122.36, 47.454, -122.345, 47.46], 1000, ['SW 160th St', 'SW 162nd St', 'SW 164th St', 'SW 166th St']],
  ['East Hill', 'Kent', '98030', 270, [-122.208, 47.368, -122.182, 47.386], 10000, ['SE 244th St', 'SE 248th St', 'SE 252nd St', 'SE 258th Pl']],
];
