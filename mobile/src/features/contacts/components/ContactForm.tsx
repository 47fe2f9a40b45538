import type {Contact} from '@porchnote/contracts';
import {
  Button,
  Card,
  ConfirmationDialog,
  FormError,
  FormField,
  keyboardPresets,
  ScreenFooter,
  ScrollContent,
  ThemedText,
  UnsavedChangesGuard,
} from '@shared/components';
import {useState, type ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useContactForm} from '../hooks/useContactForm';
import {useContactTags} from '../hooks/useContactTags';
import {LabelListField} from './LabelListField';
import {PreferenceFields} from './PreferenceFields';

interface ContactFormProps {
  contact?: Contact;
}

export function ContactForm({contact}: ContactFormProps): ReactNode {
  const {t} = useTranslation();
  const tags = useContactTags();
  const {form, submitForm, removal} = useContactForm(contact);
  const [isRemovalRequested, setIsRemovalRequested] = useState(false);
  const {control} = form;
  const {isDirty, isSubmitting} = form.formState;
  const isInvited = contact?.collaboration?.memberState === 'invited';

  return (
    <FormProvider {...form}>
      <ScrollContent hasStickyFooter>
        <Card>
          <FormField
            {...keyboardPresets.name}
            control={control}
            name="name"
            label={t('contacts.name')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('phone')}
          />
          <FormField
            {...keyboardPresets.phone}
            control={control}
            name="phone"
            label={t('contacts.phone')}
          />
          <FormField
            {...keyboardPresets.email}
            control={control}
            name="email"
            dependentName="phone"
            label={t('contacts.email')}
            hint={t(
              isInvited
                ? 'contacts.invitedAddressHint'
                : 'contacts.addressHint',
            )}
          />
          <LabelListField
            name="tags"
            label={t('contacts.tags')}
            placeholder={t('contacts.tagPlaceholder')}
            suggestions={tags}
          />
        </Card>
        <Card title={t('contacts.preferences')}>
          <PreferenceFields name="preferences" />
          <ThemedText variant="detail" color="textMuted">
            {t('contacts.privacyHint')}
          </ThemedText>
        </Card>
        {contact && !contact.wasInvited && (
          <Button
            variant="dangerLink"
            label={t('contacts.remove')}
            onPress={() => setIsRemovalRequested(true)}
          />
        )}
      </ScrollContent>
      <ScreenFooter isSticky>
        <FormError control={control} />
        <Button
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={() => submitForm()}
        />
      </ScreenFooter>
      <UnsavedChangesGuard
        hasUnsavedChanges={isDirty && !isSubmitting && !isRemovalRequested}
      />
      {contact && isRemovalRequested && (
        <ConfirmationDialog
          title={t('contacts.removeTitle')}
          message={t('contacts.removeMessage', {name: contact.name})}
          confirmLabel={t('contacts.confirmRemove')}
          isBusy={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate(contact.id)}
          onCancel={() => setIsRemovalRequested(false)}
        />
      )}
    </FormProvider>
  );
}
