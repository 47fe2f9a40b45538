import {useCollaboration} from '@features/collaborations';
import {formatPhone, type Contact} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {Avatar, Banner, Button, Card, ThemedText} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ContactTags} from './ContactTags';

interface ContactCardProps {
  contact: Contact;
}

export function ContactCard({contact}: ContactCardProps): ReactNode {
  const {id: contactId, name, phone, email, tags} = contact;
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Unlike the contact, the collaboration list is updated as soon as the client joins.
  const listedCollaboration = useCollaboration(contact.collaboration?.id);
  const collaboration = listedCollaboration ?? contact.collaboration;
  const addresses = [phone && formatPhone(phone), email].filter(Boolean);

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={name} size={56} />
        <View style={styles.lines}>
          <ThemedText variant="title" role="heading">
            {name}
          </ThemedText>
          {addresses.map(address => (
            <ThemedText
              key={address}
              selectable
              variant="detail"
              color="textMuted">
              {address}
            </ThemedText>
          ))}
        </View>
      </View>
      <ContactTags tags={tags} memberState={collaboration?.memberState} />
      {listedCollaboration?.otherMember.isAccountDeleted && (
        <Banner message={t('contacts.accountDeleted')} />
      )}
      {collaboration && (
        <Button
          icon="forum-outline"
          label={t('collaborations.openBoard')}
          onPress={() =>
            navigation.navigate(
              'Board',
              {collaborationId: collaboration.id},
              {pop: true},
            )
          }
        />
      )}
      {collaboration?.memberState !== 'member' && (
        <Button
          variant={collaboration ? 'secondary' : 'primary'}
          icon="send-outline"
          label={t(
            collaboration ? 'collaborations.resendInvite' : 'contacts.invite',
          )}
          onPress={() => navigation.navigate('Invite', {contactId})}
        />
      )}
      <Button
        variant="secondary"
        icon="microphone-outline"
        label={t('contacts.recordVoiceNote')}
        onPress={() => navigation.navigate('VoiceNote', {contactId})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  lines: {flex: 1},
});
