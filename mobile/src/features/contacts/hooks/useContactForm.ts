import {setEndpointData, useApi} from '@core/api';
import {zodResolver} from '@hookform/resolvers/zod';
import {endpoints, newContactSchema, type Contact} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import type {ScreenProps} from '@shared/types/navigation';
import {setFormError} from '@shared/utils/formErrors';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {invalidateContactLists} from '../services/contactCache';
import {createContactValues, type ContactValues} from '../utils/contactForm';

interface ContactFormState {
  form: UseFormReturn<ContactValues>;
  submitForm: () => void;
  removal: UseMutationResult<null, Error, string>;
}

/** Without `contact` the form adds one. */
export function useContactForm(contact: Contact | undefined): ContactFormState {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation =
    useNavigation<ScreenProps<'ContactEditor'>['navigation']>();
  const form = useForm<ContactValues>({
    resolver: zodResolver(newContactSchema),
    // A refetch replaces cached values, but not those that the user has changed.
    values: createContactValues(contact),
    resetOptions: {keepDirtyValues: true},
  });
  const removal = useMutation({
    mutationFn: (contactId: string) =>
      api.callEndpoint(endpoints.deleteContact, {params: {contactId}}),
    onSuccess() {
      invalidateContactLists(queryClient);
      navigation.popToTop();
    },
  });

  async function saveContact(body: ContactValues): Promise<void> {
    const savedContact = await (contact
      ? api.callEndpoint(endpoints.updateContact, {
          params: {contactId: contact.id},
          body,
        })
      : api.callEndpoint(endpoints.createContact, {body}));
    const params = {contactId: savedContact.id};
    setEndpointData(queryClient, endpoints.getContact, {params}, savedContact);
    invalidateContactLists(queryClient);
    if (navigation.isFocused()) {
      // A new contact has no detail screen to return to, so that screen replaces the editor.
      navigation.popTo('ContactDetail', params);
    }
  }

  const submitForm = form.handleSubmit(body =>
    saveContact(body).catch(error => setFormError(form, error)),
  );
  return {form, submitForm, removal};
}
