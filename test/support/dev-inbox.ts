import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ApiUser, requestJson } from './api-user';

/** Returns the newest message that the Celery worker has delivered to `address`. */
export function waitForMessage(address: string): Promise<{ channel: string; body: string; providerId: string }> {
  return waitFor(async () => {
    const [message] = await requestJson(
      'GET',
      `${process.env.REAL_API_URL}/dev/messages?to=${encodeURIComponent(address)}`,
    );
    expect(message).toBeDefined();
    return message;
  });
}

export async function waitForCode(address: string) {
  return (await waitForMessage(address)).body.match(/\d{6}/)![0];
}

export function simulateInbound({ apiUrl, companyId }: ApiUser, from: string, body: string) {
  return requestJson('POST', `${apiUrl}/dev/inbound`, {
    type: 'inbound',
    companyId,
    providerId: randomUUID(),
    channel: 'chat',
    from,
    body,
  });
}
