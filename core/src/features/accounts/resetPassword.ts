import { ApiError, invalid } from '../../api/errors';
import type { Ports } from '../../ports';
import { loginRequest } from '../../schemas/accounts';
import { globalStore } from '../../store/stores';
import { replacePassword } from './security';

/** For whoever runs the server. It signs the account out everywhere, and refuses with an `ApiError`. */
export async function resetPassword(ports: Ports, email: string, password: string): Promise<void> {
  const { data, error } = loginRequest.safeParse({ email, password });
  if (!data) throw invalid(undefined, error.issues.map(({ message }) => message).join('. '));
  const { users, identities } = globalStore(ports.engine);
  const user = await users.first({ where: { email: data.email } });
  if (!user) throw new ApiError(404, 'not_found', `No account has the address ${data.email}`);
  // Whoever made an unproven account may not be the address's owner, who now takes it over.
  if (!user.emailProven) await identities.remove({ userId: user.id });
  await replacePassword(ports, user.id, data.password);
}
