import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '@/store/account';

/** Takes up the link in the page's address, if it is a path of this app and not the address of another site. */
export function useLinkFromAddress(): string | null {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const link = typeof next === 'string' && /^\/[a-z]/.test(next) ? next : null;
  useEffect(() => {
    if (link) useAccount.setState({ returnTo: link });
  }, [link]);
  return link;
}
