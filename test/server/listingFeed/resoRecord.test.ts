import {describe, expect, test} from 'vitest';
import {mapResoRecord} from '../../../server/src/integrations/listingFeed/resoRecord';
import {createResoRecord} from '../../support/resoStub';

function mapListing(fields, ratingField?) {
  return mapResoRecord(createResoRecord(fields), ratingField).listing;
}

test('ListingKey is the id and ListingId the MLS number', () => {
  expect(mapListing({ListingKey: 'key-1', ListingId: 'NWM77'})).toMatchObject({
    id: 'key-1',
    mlsNumber: 'NWM77',
  });
});

test.each([
  ['Active', 'active'],
  ['Coming Soon', 'coming_soon'],
  ['ComingSoon', 'coming_soon'],
  ['Active Under Contract', 'pending'],
  ['ActiveUnderContract', 'pending'],
  ['Pending', 'pending'],
  ['Closed', 'sold'],
])('StandardStatus %s maps to %s', (StandardStatus, expectedStatus) => {
  expect(mapListing({StandardStatus}).status).toBe(expectedStatus);
});

test.each([
  ...['Withdrawn', 'Expired', 'Canceled', 'Hold', 'Delete', 'Incomplete'].map(
    StandardStatus => ({StandardStatus}),
  ),
  {PropertyType: 'Residential Lease'},
  {PropertyType: 'CommercialLease'},
  {InternetEntireListingDisplayYN: false},
  {InternetEntireListingDisplayYN: 'N'},
  {InternetEntireListingDisplayYN: 'False '},
  {InternetEntireListingDisplayYN: 0},
  {MlgCanView: false},
])('a record with %j is withdrawn', fields => {
  expect(mapListing(fields)).toBeNull();
});

test.each([
  {StandardStatus: 'Withdrawn'},
  {MlgCanView: false},
  {InternetAddressDisplayYN: false},
])('%j withdraws a record whose other fields are invalid or absent', fields => {
  expect(
    mapResoRecord({ListingKey: 'a', ListPrice: 'call', ...fields}),
  ).toMatchObject({listingId: 'a', listing: null});
});

test.each([
  ['ListingKey', ''],
  ['ListPrice', 'call us'],
  ['ListPrice', null],
  ['StandardStatus', undefined],
])(
  'a record with %s %j is invalid, and the reason names the field',
  (fieldName, value) => {
    expect(
      mapResoRecord(createResoRecord({[fieldName]: value})).reason,
    ).toContain(fieldName);
  },
);

test('an unusable optional field becomes null', () => {
  expect(mapListing({LivingArea: 'large', BedroomsTotal: 1e12})).toMatchObject({
    sqft: null,
    beds: null,
  });
});

test('a timestamp may have an offset and seven fractional digits', () => {
  const record = createResoRecord({
    ModificationTimestamp: '2025-06-01T04:00:00.1234567-08:00',
  });

  expect(mapResoRecord(record).modifiedAtMs).toBe(
    Date.parse('2025-06-01T12:00:00.123Z'),
  );
});

test('a decimal is accepted as a string', () => {
  expect(mapListing({ListPrice: '649950.00'}).price).toBe(649_950);
});

test.each([
  ['Residential', 'Single Family Residence', 'house'],
  ['Residential', 'Condominium', 'condo'],
  ['Residential', 'Townhouse', 'townhouse'],
  ['Residential', 'Manufactured On Land', 'manufactured'],
  ['ResidentialIncome', 'Apartment', 'multi_family'],
  ['Land', null, 'land'],
  ['Vacant Land', null, 'land'],
  ['Commercial Sale', 'Office', 'other'],
])(
  'PropertyType %s with PropertySubType %s maps to %s',
  (PropertyType, PropertySubType, expectedType) => {
    expect(mapListing({PropertyType, PropertySubType}).type).toBe(expectedType);
  },
);

test.each([
  [{BathroomsFull: 2, BathroomsHalf: 1}, 2.5],
  [{BathroomsFull: 1, BathroomsThreeQuarter: 1, BathroomsHalf: 1}, 2.25],
  [{BathroomsTotalDecimal: 2.5}, 2.5],
  [{BathroomsFull: 2, BathroomsTotalDecimal: 2.5}, 2.5],
  [{BathroomsFull: 2, BathroomsHalf: 1, BathroomsTotalDecimal: 2.1}, 2.5],
  [{}, 3],
])(
  'BathroomsTotalInteger 3 with %j maps to %d baths',
  (fields, expectedBaths) => {
    expect(mapListing({BathroomsTotalInteger: 3, ...fields}).baths).toBe(
      expectedBaths,
    );
  },
);

test.each([
  ['Monthly', 1250],
  ['Quarterly', 450],
  ['Semi-Annually', 250],
  ['SemiAnnually', 250],
  ['Semi-Annual', 250],
  ['Annually', 150],
  ['Annual', 150],
  ['Yearly', 150],
  ['One Time', 50],
])(
  'fees of 50 monthly and 1200 %s sum to %d a month',
  (AssociationFee2Frequency, expectedTotal) => {
    const listing = mapListing({
      AssociationFee: 50,
      AssociationFeeFrequency: 'Monthly',
      AssociationFee2: 1200,
      AssociationFee2Frequency,
    });

    expect(listing.hoaMonthly).toBe(expectedTotal);
  },
);

test('photos are sorted by Order as a number', () => {
  const Media = ['10', 9, '2'].map(Order => ({
    Order,
    MediaCategory: 'Photo',
    MediaURL: `https://media.example/${Order}`,
  }));

  expect(mapListing({Media}).photos).toEqual(
    [2, 9, 10].map(order => `https://media.example/${order}`),
  );
});

test('without MediaCategory, MimeType or the extension identifies a photo', () => {
  const Media = [
    {MediaURL: 'https://media.example/1', MimeType: 'image/jpeg'},
    {MediaURL: 'https://media.example/2.jpg'},
    {MediaURL: 'https://media.example/3', MimeType: 'application/pdf'},
  ];

  expect(mapListing({Media}).photos).toEqual([
    'https://media.example/1',
    'https://media.example/2.jpg',
  ]);
});

test('documents and tours are not photos', () => {
  const Media = ['Document', 'Unbranded Virtual Tour'].map(MediaCategory => ({
    MediaCategory,
    MediaURL: 'https://media.example/1.jpg',
  }));

  expect(mapListing({Media}).photos).toEqual([]);
});

test.each([
  ['https://media.example/a.MP4?signature=1', 'videoUrl'],
  ['https://media.example/watch?file=a.mp4', 'tourUrl'],
])('the video URL %s maps to %s', (MediaURL, fieldName) => {
  expect(
    mapListing({Media: [{MediaCategory: 'Video', MediaURL}]}),
  ).toMatchObject({videoUrl: null, tourUrl: null, [fieldName]: MediaURL});
});

test('a tour URL that is not HTTP is dropped', () => {
  expect(
    mapListing({VirtualTourURLUnbranded: 'tel:5550100'}).tourUrl,
  ).toBeNull();
});

test.each([
  [null, null],
  [0, 0],
  [47.6, null],
  [-122.3, 47.6],
])('Latitude %s and Longitude %s give no position', (Latitude, Longitude) => {
  expect(mapListing({Latitude, Longitude})).toMatchObject({
    lat: null,
    lng: null,
  });
});

test('land has no bedroom count', () => {
  expect(mapListing({PropertyType: 'Land', BedroomsTotal: 0}).beds).toBeNull();
});

test.each([
  {UnparsedAddress: '12 NW Alder St #4'},
  {UnparsedAddress: '12 NW Alder St #4, Seattle, WA 98103'},
  {UnparsedAddress: '12 NW Alder St #4 Seattle WA 98103'},
  {UnparsedAddress: '12 NW Alder St #4 SEATTLE, WA'},
  {UnparsedAddress: '12 NW Alder St #4 , Seattle, Washington 98103'},
  {
    StreetNumber: 12,
    StreetDirPrefix: 'NW',
    StreetName: 'Alder',
    StreetSuffix: 'St',
    UnitNumber: '4',
  },
])('%j gives the same address line', fields => {
  expect(mapListing(fields).address).toBe(
    '12 NW Alder St #4, Seattle, WA 98103',
  );
});

test('a street that is named after its city keeps its name', () => {
  expect(mapListing({UnparsedAddress: '12 Seattle Way'}).address).toBe(
    '12 Seattle Way, Seattle, WA 98103',
  );
});

test.each([
  ['Apt. 4', '12 Alder #4'],
  ['Apartment 4', '12 Alder #4'],
  ['Unit #4', '12 Alder #4'],
  ['N/A', '12 Alder'],
])(
  'UnitNumber %j gives the street address %j',
  (UnitNumber, expectedStreet) => {
    expect(
      mapListing({StreetNumber: 12, StreetName: 'Alder', UnitNumber}).address,
    ).toBe(`${expectedStreet}, Seattle, WA 98103`);
  },
);

test('a placeholder SubdivisionName is no neighborhood', () => {
  expect(mapListing({SubdivisionName: 'N/A'}).neighborhood).toBeNull();
});

describe('InternetAddressDisplayYN false', () => {
  const listing = mapListing({
    InternetAddressDisplayYN: false,
    PublicRemarks: 'Welcome to 12 Alder Street.',
    VirtualTourURLUnbranded: 'https://tours.example/12-alder-st',
    Media: [
      {
        MediaCategory: 'Photo',
        MediaURL: 'https://media.example/12_Alder_St/1.jpg',
      },
    ],
  });

  test('removes the street from every field', () => {
    expect(JSON.stringify(listing)).not.toMatch(/alder/i);
  });

  test('removes a description that spells the direction differently', () => {
    expect(
      mapListing({
        InternetAddressDisplayYN: false,
        UnparsedAddress: '1540 NW 56th St',
        PublicRemarks: 'Welcome to 1540 Northwest 56th Street.',
      }).description,
    ).toBe('');
  });

  test('keeps the city, state and ZIP code', () => {
    expect(listing.address).toBe('Seattle, WA 98103');
  });

  test('replaces the position with the center of its grid cell', () => {
    expect(listing).toMatchObject({lat: 47.665, lng: -122.345});
  });
});

test('ListOfficeName is kept for the credit', () => {
  expect(mapListing({ListOfficeName: 'Gray Heron Brokers'}).officeName).toBe(
    'Gray Heron Brokers',
  );
});

test.each([
  ['Stars', 4.5],
  ['WalkScore', null],
  [undefined, null],
])('the rating field %s gives rating %s', (ratingField, expectedRating) => {
  expect(
    mapListing({Stars: 4.5, WalkScore: 88, Rating: 3}, ratingField).rating,
  ).toBe(expectedRating);
});
