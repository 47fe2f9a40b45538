export {ListingHeadline} from './components/ListingHeadline';
export {ListingList} from './components/ListingList';
export {ListingPhoto} from './components/ListingPhoto';
export {ListingSummary} from './components/ListingSummary';
export {ReactionButtons} from './components/ReactionButtons';
export {useBoardPosting} from './hooks/useBoardPosting';
export {seedListing, useListing} from './hooks/useListing';
export {useOpenListing} from './hooks/useOpenListing';
export {useUnconfiguredStatus} from './hooks/useUnconfiguredStatus';
export {FeedScreen} from './screens/FeedScreen';
export {ListingScreen} from './screens/ListingScreen';
export {flattenListings} from './utils/flattenListings';
export {
  formatCompactNumber,
  formatCompactPrice,
  formatPrice,
  joinParts,
} from './utils/formatListing';
export {amountSchema} from './utils/numberSchemas';
