import type {ContactFields} from '../apiActions';

export const TEST_LOGINS = {
  agent: {
    role: 'agent',
    name: 'Maya Brennan',
    email: 'agent@example.com',
    phone: '+12065550140',
  },
  houseBuyer: {
    role: 'client',
    name: 'Jordan Ellis',
    email: 'client@example.com',
    phone: '+12065550141',
  },
  condoBuyer: {
    role: 'client',
    name: 'Priya Raman',
    email: 'client2@example.com',
    phone: '+14255550142',
  },
} as const;

export const INVITED_CONTACT: ContactFields = {
  name: 'Marcus Webb',
  phone: '+12535550143',
  tags: ['Buyer', 'Open house'],
};

// prettier-ignore
export const UNINVITED_CONTACTS: ContactFields[] = [
  {name: 'Amara Nwosu', email: 'amara.nwosu@example.com', phone: '+12065550111', tags: ['Buyer', 'Referral']},
  {name: 'Bill and Carol Hutchins', phone: '+12065550144', tags: ['Seller', 'Downsizing']},
  {name: 'Daniel Kowalczyk', email: 'dan.k@example.com', tags: ['Investor'], preferences: {budget: 'Up to $1.1M', other: 'Duplex or triplex near light rail.'}},
  {name: 'Elena Vásquez', email: 'elena.vasquez@example.com', phone: '+14255550145', tags: ['Past client']},
  {name: 'Grace Lindgren', phone: '+12065550146', tags: ['Open house']},
  {name: 'Hassan Farouk', email: 'hassan.farouk@example.com', phone: '+12065550147', tags: ['Buyer', 'Relocating'], preferences: {areas: ['Kirkland', 'Redmond'], bedrooms: '4', timeline: 'Starts a new job in three months'}},
  {name: 'Naomi Feldman', email: 'naomi.feldman@example.com', tags: ['Past client', 'Referral']},
  {name: 'Sam O’Rourke', phone: '+13605550148'},
  {name: 'Thuy Nguyễn', email: 'thuy.nguyen@example.com', phone: '+12065550149', tags: ['Seller']},
];
