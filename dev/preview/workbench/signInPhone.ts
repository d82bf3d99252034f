import { createApiClient } from '@pov/contract';
import { writeSession } from '../../../app/src/api/session';
import { createStores } from '../device/storage';
import { fetchSentMessages } from './sentMessages';

const visitedKey = 'hasVisitedWorkbench';

/** Takes the same steps as a person: asks for a code, reads it and enters it. */
export async function signInPhone(phoneId: string, contact: string): Promise<void> {
  const api = createApiClient({ serverUrl: location.origin });
  await api.requestSignInCode({ contact });
  const message = (await fetchSentMessages()).find(({ recipient }) => recipient === contact);
  const session = await api.verifySignInCode({ contact, code: message?.code ?? '' });
  await writeSession(createStores(phoneId), session);
}

/** Later visits keep whichever session the phone has, or none. */
export async function signInOnFirstVisit(phoneId: string, contact: string): Promise<void> {
  if (localStorage.getItem(visitedKey)) return;
  const token = await createStores(phoneId).secretStore.readSecret();
  if (token === null) await signInPhone(phoneId, contact);
  localStorage.setItem(visitedKey, 'true');
}
