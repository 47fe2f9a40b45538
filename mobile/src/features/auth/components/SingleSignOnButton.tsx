import {useApi, useEndpointQuery} from '@core/api';
import {useDevice} from '@core/device';
import {signIn} from '@core/session';
import {endpoints, type ServerConfig} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {Banner, Button} from '@shared/components';
import {describeError} from '@shared/utils/describeError';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

const CONFIG_RETRY_INTERVAL_MS = 2000;

/** Signs a known identity in, and takes a new one to the pre-filled sign-up form. Hidden if the server has no provider. */
export function SingleSignOnButton(): ReactNode {
  const {t} = useTranslation();
  const api = useApi();
  const {singleSignOn} = useDevice();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const configuredProvider = useEndpointQuery(
    endpoints.getServerConfig,
    {},
    // A signed-out app has no socket whose reconnect would refetch this.
    {refetchInterval: ({state}) => !state.data && CONFIG_RETRY_INTERVAL_MS},
  ).data?.singleSignOn;

  async function authenticateUser(
    provider: NonNullable<ServerConfig['singleSignOn']>,
  ): Promise<void> {
    const ssoTokens = await singleSignOn.authorizeUser(provider);
    if (!ssoTokens) {
      return;
    }
    const result = await api.callEndpoint(endpoints.signInWithSso, {
      body: ssoTokens,
    });
    if ('profile' in result) {
      navigation.navigate('SignUp', {ssoTokens, profile: result.profile});
    } else {
      dispatch(signIn(result));
    }
  }
  const {mutate, isPending, error} = useMutation({
    mutationFn: authenticateUser,
  });

  return (
    configuredProvider && (
      <>
        <Button
          variant="secondary"
          icon="shield-account-outline"
          label={t('auth.singleSignOn')}
          isBusy={isPending}
          onPress={() => mutate(configuredProvider)}
        />
        {error && <Banner tone="error" message={describeError(error)} />}
      </>
    )
  );
}
