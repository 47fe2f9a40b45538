import {
  formatPhone,
  type Contact,
  type InviteChannel,
  type ServerConfig,
} from '@porchnote/contracts';

export interface ChannelOption {
  channel: InviteChannel;
  address: string;
  /** False when the server is known to have no sender for the channel. */
  isAvailable: boolean;
}

/** Lists the channels for which the contact has an address, SMS first. */
export function listChannelOptions(
  {phone, email}: Pick<Contact, 'phone' | 'email'>,
  config: ServerConfig | undefined,
): ChannelOption[] {
  const options: ChannelOption[] = [
    {
      channel: 'sms',
      address: phone ? formatPhone(phone) : '',
      isAvailable: config?.isSmsAvailable ?? true,
    },
    {
      channel: 'email',
      address: email ?? '',
      isAvailable: config?.isEmailAvailable ?? true,
    },
  ];
  return options.filter(option => option.address);
}

/** `options` is never empty, because a contact has a phone or an email. */
export function getSelectedOption(
  options: ChannelOption[],
  preferredChannel: InviteChannel | undefined,
): ChannelOption {
  return (
    options.find(option => option.channel === preferredChannel) ??
    options.find(option => option.isAvailable) ??
    options[0]!
  );
}
