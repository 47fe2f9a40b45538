import {generateRecord, type ResoRecord} from '../listingFeed/generateRecord';

/** Returns the RESO fields of a new listing that matches the search on the house buyer's board. */
export function generateMatchingListing(mediaOrigin: string): ResoRecord {
  for (let index = 0; ; index++) {
    const record = generateRecord(Date.now(), index, mediaOrigin);
    if (
      record.SubdivisionName === 'Lake City' &&
      record.PropertySubType === 'Single Family Residence' &&
      record.BedroomsTotal === 3 &&
      record.StandardStatus === 'Active' &&
      record.InternetAddressDisplayYN
    ) {
      // The feed assigns these.
      delete record.ListingKey;
      delete record.ListingId;
      return record;
    }
  }
}
