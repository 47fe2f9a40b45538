import {formatPhone, type Contact} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {Avatar, cardStyles, ListRow} from '@shared/components';
import {memo, type ReactNode} from 'react';
import {ContactTags} from './ContactTags';

interface ContactRowProps {
  contact: Contact;
}

export const ContactRow = memo(function ContactListRow({
  contact: {id, name, phone, email, tags, collaboration},
}: ContactRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={name}
      subtitle={phone ? formatPhone(phone) : email}
      leading={<Avatar name={name} />}
      onPress={() => navigation.navigate('ContactDetail', {contactId: id})}
      style={cardStyles.surface}>
      <ContactTags tags={tags} memberState={collaboration?.memberState} />
    </ListRow>
  );
});
