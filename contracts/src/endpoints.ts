import {accountEndpoints} from './accounts';
import {boardEndpoints} from './board';
import {collaborationEndpoints} from './collaborations';
import {contactEndpoints} from './contacts';
import {inviteEndpoints} from './invites';
import {listingEndpoints} from './listings';
import {mediaEndpoints} from './media';
import {notificationEndpoints} from './notifications';
import {savedSearchEndpoints} from './savedSearches';
import {serverConfigEndpoints} from './serverConfig';
import {voiceNoteEndpoints} from './voiceNotes';

export const endpoints = {
  ...accountEndpoints,
  ...boardEndpoints,
  ...collaborationEndpoints,
  ...contactEndpoints,
  ...inviteEndpoints,
  ...listingEndpoints,
  ...mediaEndpoints,
  ...notificationEndpoints,
  ...savedSearchEndpoints,
  ...serverConfigEndpoints,
  ...voiceNoteEndpoints,
};
