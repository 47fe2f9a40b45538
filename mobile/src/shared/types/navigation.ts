import type {
  ListingFilters,
  ReactionSource,
  SsoProfile,
  SsoTokens,
} from '@porchnote/contracts';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

/** A client has Feed and an agent has Contacts; the other tabs are common. */
export type TabRoutes = {
  Feed: undefined;
  Collaborations: undefined;
  Contacts: undefined;
  Search: undefined;
  SavedSearches: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  /** With parameters, the user confirms what single sign-on filled in. */
  SignUp: {ssoTokens: SsoTokens; profile: SsoProfile} | undefined;
  ForgotPassword: {email?: string} | undefined;
  ResetPassword: {resetToken: string};

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Notifications: undefined;
  EditProfile: undefined;

  /** Without `inviteToken` the screen asks for a pasted link. */
  JoinInvite: {inviteToken?: string} | undefined;
  Invite: {contactId: string};

  /** With `sequenceNumber`, a board that is already open scrolls to that item. */
  Board: {collaborationId: string; sequenceNumber?: number};
  BoardSearch: {collaborationId: string; filter?: 'homes'};
  /** A read-only view of one item among its neighbors. */
  BoardExcerpt: {collaborationId: string; sequenceNumber: number};
  /** The offline queue's failed entries, including those of deleted boards. */
  Unsent: undefined;
  PhotoViewer: {collaborationId: string; itemId: string};

  ContactDetail: {contactId: string};
  ContactEditor: {contactId?: string} | undefined;
  ContactImport: undefined;
  VoiceNotes: {contactId: string};
  /** Without `voiceNoteId` the screen records a new note. */
  VoiceNote: {contactId: string; voiceNoteId?: string};

  /** `collaborationId` is the board that the user came from. */
  Listing: {
    listingId: string;
    source: ReactionSource;
    collaborationId?: string;
  };
  SearchResults:
    {savedSearchId: string} | {title: string; filters: ListingFilters};
  SavedSearchEditor:
    | {savedSearchId: string}
    | {filters: ListingFilters; areaLabel: string | null}
    | undefined;
};

/** A screen with its parameters. */
export type Destination = {
  [Name in keyof StackRoutes]: {name: Name; params: StackRoutes[Name]};
}[keyof StackRoutes];

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
