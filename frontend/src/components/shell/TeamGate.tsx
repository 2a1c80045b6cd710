import { Redirect, Stack } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { SignInGate } from '@/components/account/SignInGate';
import { Loaded, Screen } from '@/components/ui';
import { useCalendarFollowUp } from '@/hooks/useCalendarFollowUp';
import { useFocusRollover } from '@/hooks/useFocusRollover';
import { TeammateContext, useMeRead } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useNotifications } from '@/hooks/useNotifications';
import { useProjects } from '@/hooks/useProjects';
import { useToday } from '@/hooks/useToday';
import { useUploadLane } from '@/hooks/useUploadLane';
import { links } from '@/lib/links';
import { noteFirstScreenShown } from '@/lib/firstScreen';
import { useAccount } from '@/store/account';

/** What runs whichever screen is open. Members and projects are read so that every screen has them offline. */
function BackgroundWork(): null {
  useMembers();
  useProjects();
  useCalendarFollowUp();
  useUploadLane();
  useNotifications();
  useEffect(() => useAccount.setState({ returnTo: null }), []);
  return null;
}

/** Apart from the rest, since every tick renders it. */
function TodayUpkeep(): null {
  const { data, status } = useToday();
  const isShown = status !== 'loading';
  useFocusRollover(data);
  useEffect(() => (isShown ? noteFirstScreenShown() : undefined), [isShown]);
  return null;
}

/** Asks for Today beside the user, not after, as after a sign-in. */
function HeadStart(): null {
  useToday();
  useProjects();
  return null;
}

function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

function SignedIn(): ReactElement {
  const read = useMeRead();
  const { user, team, role } = read.data ?? {};
  const me = useMemo(
    () => (user && team && role ? { user, team, role, isLead: role === 'lead' } : null),
    [user, team, role],
  );
  if (!me) {
    return (
      <Screen>
        {read.status === 'loading' && <HeadStart />}
        <Loaded read={read}>{() => <Redirect href={links.teamSetup} />}</Loaded>
      </Screen>
    );
  }
  return (
    <TeammateContext value={me}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="task/[id]" options={{ presentation: 'transparentModal', animation: 'none' }} />
      </Stack>
      <AfterFirstPaint>
        <BackgroundWork />
        <TodayUpkeep />
      </AfterFirstPaint>
    </TeammateContext>
  );
}

/** Lets in a signed-in member of a team, and sends anyone else to the step that they lack. */
export function TeamGate(): ReactElement {
  return (
    <SignInGate>
      <SignedIn />
    </SignInGate>
  );
}
