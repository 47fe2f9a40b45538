import type {PushMessage} from '@porchnote/contracts';
import type {Integrations} from '../../../server/src/integrations';
import type {Email} from '../../../server/src/integrations/email';
import {
  createSocketPushSender,
  type PushRecipient,
} from '../../../server/src/integrations/push';
import type {Sms} from '../../../server/src/integrations/sms';

/** Records what a fake sender was asked to send. */
export class Outbox<Message> {
  readonly messages: Message[] = [];
  /** While true, each send is refused. */
  isFailing = false;
  onSend?: (message: Message) => void;

  async addMessage(message: Message): Promise<void> {
    if (this.isFailing) {
      throw new Error(
        'The fake sender refused the message because isFailing is true',
      );
    }
    this.messages.push(message);
    this.onSend?.(message);
  }
}

export interface FakeSenders {
  email: Outbox<Email>;
  sms: Outbox<Sms>;
  push: Outbox<PushRecipient & PushMessage>;
  integrations: Pick<
    Integrations,
    'emailSender' | 'smsSender' | 'createPushSender'
  >;
}

/** The push fake also forwards to the production sender, so that a connected app shows the notification. */
export function createFakeSenders(): FakeSenders {
  const email = new Outbox<Email>();
  const sms = new Outbox<Sms>();
  const push = new Outbox<PushRecipient & PushMessage>();
  return {
    email,
    sms,
    push,
    integrations: {
      emailSender: {sendEmail: message => email.addMessage(message)},
      smsSender: {sendSms: message => sms.addMessage(message)},
      createPushSender: sockets => ({
        async sendPush(recipient, message) {
          await push.addMessage({...recipient, ...message});
          await createSocketPushSender(sockets).sendPush(recipient, message);
        },
      }),
    },
  };
}
