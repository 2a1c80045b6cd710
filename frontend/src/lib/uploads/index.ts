import { onlineManager } from '@tanstack/react-query';
import { imageFiles } from '@/services/imageFiles';
import { showSnack } from '@/store/snackbar';
import { needs } from '../edits/edit';
import { newId } from '../ids';
import type { Workspace } from '../workspace';
import { createUploadLane, type Upload, type UploadLane } from './lane';
import { sendUpload } from './sendUpload';

const lanes = new WeakMap<Workspace, UploadLane>();

function openLane(workspace: Workspace): UploadLane {
  const { shelf, queue, userId } = workspace;
  return createUploadLane({
    shelf,
    // A spec or release that was made offline has to reach the server first.
    maySend: ({ design }) =>
      onlineManager.isOnline() && !queue.store.getState().edits.some((edit) => needs(design, edit)),
    watch(onChange) {
      const stops = [onlineManager.subscribe(onChange), queue.store.subscribe(onChange)];
      return () => stops.forEach((stop) => stop());
    },
    send: (...request) => sendUpload(workspace, ...request),
    removeFile: (id) => imageFiles.remove(userId, id),
    onRefused: ({ message }) => showSnack({ message, isProblem: true }),
  });
}

export function uploadLaneOf(workspace: Workspace): UploadLane {
  const lane = lanes.get(workspace) ?? openLane(workspace);
  lanes.set(workspace, lane);
  return lane;
}

/** Resolves once the image and its design are safe on the device. */
export async function queueUpload(
  workspace: Workspace,
  uri: string,
  design: Omit<Upload['design'], 'id'>,
): Promise<void> {
  const id = newId();
  await imageFiles.keep(workspace.userId, id, uri);
  await uploadLaneOf(workspace).add({ design: { ...design, id }, order: Date.now() });
}
