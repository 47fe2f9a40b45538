import type {PushMessage} from '@porchnote/contracts';
import type {Unsubscribe} from './subscription';

export interface PushService {
  /** Resolves the token that the server stores for this login session. */
  register(): Promise<string>;
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
}
