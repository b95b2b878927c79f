import { syncMutations, type MutationResult } from '@/api/generated';
import { sendOverSocket } from '@/api/socket';
import type { FileService } from '@/services/files';
import type { Mutation } from './queue-item';
import { sendUpload } from './uploads';

/** Sends a batch by the route that suits it: the upload route, the open socket for one message, or `/sync`. */
export async function requestResults(
  userId: string,
  files: FileService,
  mutations: Mutation[],
): Promise<MutationResult[]> {
  const onlyMutation = mutations.length === 1 ? mutations[0] : undefined;
  if (onlyMutation?.type === 'attachment.create') return [await sendUpload(files, userId, onlyMutation)];
  if (onlyMutation?.type === 'message.create') {
    const ack = await sendOverSocket({
      ...onlyMutation.payload,
      type: 'message.send',
      clientId: onlyMutation.recordId,
    });
    if (ack) return [{ id: onlyMutation.id, status: ack.status, error: ack.error }];
  }
  const request = {
    body: { mutations: mutations.filter((mutation) => mutation.type !== 'attachment.create') },
    sessionUserId: userId,
  };
  return (await syncMutations(request)).data.results;
}
