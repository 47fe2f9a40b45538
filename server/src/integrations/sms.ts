const GATEWAY_TIMEOUT_MS = 10_000;

export interface Sms {
  /** E.164. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}

export function createGatewaySmsSender(
  gatewayUrl: string,
  token: string | undefined,
): SmsSender {
  return {
    async sendSms(sms) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(token && {Authorization: `Bearer ${token}`}),
        },
        body: JSON.stringify(sms),
        // A followed redirect would turn the POST into a GET, whose 200 would count as sent.
        redirect: 'manual',
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(
          `SMS_GATEWAY_URL answered with status ${response.status}`,
        );
      }
    },
  };
}
