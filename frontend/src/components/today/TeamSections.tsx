import type { Today } from '@cockpit/core/schemas/today';
import { memo, type ReactElement } from 'react';
import { NextDemoCard } from '@/components/events/NextDemoCard';
import { DigestCard } from '@/components/history/DigestCard';
import { NextReleaseCard } from '@/components/releases/NextReleaseCard';
import { ReviewQueueSection } from '@/components/reviews/ReviewQueueSection';
import { BlockedWorkSection } from '@/components/tasks/BlockedWorkSection';
import { InviteCard } from '@/components/team/InviteCard';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';

export const AroundTheTeam = memo(function AroundTheTeam({ today }: { today: Today }): ReactElement {
  const { reviewQueue, sprints } = today;
  const { team } = useMe();
  const isAlone = useMembers().current.length === 1;
  return (
    <>
      {isAlone && team.inviteCode && <InviteCard team={team} code={team.inviteCode} />}
      <DigestCard />
      <ReviewQueueSection queue={reviewQueue} />
      <BlockedWorkSection sprints={sprints} />
    </>
  );
});

export const ComingUp = memo(function ComingUp({ nextDemo }: Pick<Today, 'nextDemo'>): ReactElement {
  return (
    <>
      <NextDemoCard nextDemo={nextDemo} />
      <NextReleaseCard />
    </>
  );
});
