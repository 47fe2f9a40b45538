import {findLinkToken, roleSchema, type Role} from '@porchnote/contracts';
import {
  Chip,
  ChipGroup,
  FormField,
  keyboardPresets,
  ThemedText,
} from '@shared/components';
import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';
import type {ReactNode} from 'react';
import {
  useController,
  useFormContext,
  useFormState,
  useWatch,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SignUpValues} from '../hooks/useSignUpForm';
import {InviteSummary} from './InviteSummary';

/** The role and, for a client, a pasted invite link, since installing the app loses the link that was tapped. */
export function RoleFields(): ReactNode {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<SignUpValues>();
  const {
    field,
    formState: {errors},
  } = useController({control, name: 'role'});
  const linkError = useFormState({control, name: 'inviteLink'}).errors
    .inviteLink;
  const pastedToken = findLinkToken(
    useDebouncedValue(useWatch({control, name: 'inviteLink'})),
    'invite',
  );

  function selectRole(role: Role): void {
    field.onChange(role);
    if (role === 'agent') {
      setValue('inviteLink', '');
    }
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('auth.role')}>
        <ThemedText variant="label">{t('auth.role')}</ThemedText>
        <ChipGroup>
          {roleSchema.options.map(role => (
            <Chip
              key={role}
              role="radio"
              label={t(`auth.roles.${role}`)}
              isSelected={field.value === role}
              onPress={() => selectRole(role)}
            />
          ))}
        </ChipGroup>
        {errors.role && (
          <ThemedText variant="detail" color="error" role="alert">
            {t('auth.roleRequired')}
          </ThemedText>
        )}
      </View>
      {field.value === 'client' && (
        <FormField
          control={control}
          name="inviteLink"
          label={t('collaborations.inviteLinkLabel')}
          hint={t('auth.inviteLinkHint')}
          errorMessage={linkError && t('collaborations.inviteLinkInvalid')}
          {...keyboardPresets.link}
        />
      )}
      {pastedToken !== null && <InviteSummary inviteToken={pastedToken} />}
    </>
  );
}
