import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { Fragment, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { WorkspaceContext } from '@/hooks/useWorkspace';
import { links } from '@/lib/links';
import { useAccount } from '@/store/account';

function SendToSignIn({ thenReturn }: { thenReturn: boolean }): ReactElement {
  const [opened] = useState(useUnstableGlobalHref());
  const isThere = opened.startsWith(links.signIn);
  const next = thenReturn && opened !== links.today ? opened : null;
  useEffect(() => {
    if (!isThere) useAccount.setState({ returnTo: next });
  }, [isThere, next]);
  if (isThere) return <Redirect href={opened} />;
  // The link rides in the address too, so that it outlives a reload of the sign-in page.
  return <Redirect href={{ pathname: links.signIn, params: next ? { next } : {} }} />;
}

/** Someone with no team yet is sent to find one, and comes back to this link afterwards. */
function NoteOpenedLink(): null {
  const [opened] = useState(useUnstableGlobalHref());
  useEffect(() => {
    if (opened !== links.today && !opened.startsWith(links.teamSetup) && !opened.startsWith(links.signIn))
      useAccount.setState({ returnTo: opened });
  }, [opened]);
  return null;
}

/** Shows its children to someone who is signed in. Anyone else signs in first, and then comes back here. */
export function SignInGate({ children }: { children: ReactNode }): ReactElement {
  const workspace = use(WorkspaceContext);
  const hasExpired = useAccount((account) => account.hasExpired);
  const [cameSignedOut] = useState(!workspace);
  if (!workspace) return <SendToSignIn thenReturn={cameSignedOut || hasExpired} />;
  return (
    <Fragment key={workspace.userId}>
      <NoteOpenedLink />
      {children}
    </Fragment>
  );
}
