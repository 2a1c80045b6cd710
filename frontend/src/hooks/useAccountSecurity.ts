import type { InputOf } from '@cockpit/core/api/routes';
import type { AccountSecurity } from '@cockpit/core/schemas/accounts';
import { useEffect } from 'react';
import { currentWorkspace } from '@/store/account';
import { useRead } from './useRead';

type SecurityRoute = 'POST /auth/password' | 'POST /auth/prove' | 'POST /auth/logout-others';

function refresh(): void {
  void currentWorkspace().queryClient.invalidateQueries({ queryKey: ['GET /auth/account'] });
}

/** It changes with time and on other devices, with no event, so it is read again whenever it is shown. */
export function useAccountSecurity(): AccountSecurity | undefined {
  useEffect(refresh, []);
  return useRead('GET /auth/account', {}).data;
}

/** Goes straight to the server: the queue would store a password on the device. */
export async function changeSecurity<Key extends SecurityRoute>(
  route: Key,
  input: InputOf<Key>,
): Promise<void> {
  await currentWorkspace().api.request(route, input).finally(refresh);
}
