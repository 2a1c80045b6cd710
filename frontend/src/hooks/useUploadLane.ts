import { useEffect } from 'react';
import { uploadLaneOf } from '@/lib/uploads';
import { useWorkspace } from './useWorkspace';

/** Sends waiting uploads, whichever screen is open. */
export function useUploadLane(): void {
  const workspace = useWorkspace();
  useEffect(() => uploadLaneOf(workspace).start(), [workspace]);
}
