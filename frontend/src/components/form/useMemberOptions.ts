import type { Option } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';

/** The team's members for a `Select`. With `nobodyLabel`, null is the first option. */
export function useMemberOptions(nobodyLabel?: string): Option<string | null>[] {
  const members = useMembers().current.map(({ userId, displayName }) => ({
    value: userId,
    label: displayName,
  }));
  return nobodyLabel ? [{ value: null, label: nobodyLabel }, ...members] : members;
}
