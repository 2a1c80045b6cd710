import type { ReviewItem } from '@cockpit/core/schemas/reviews';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { platformIcons, signedBadge } from '@/components/builds/badges';
import type { Settling } from '@/components/builds/BuildResultSheet';
import { ResultButtons } from '@/components/builds/ResultButtons';
import { pointsBadge, stateLooks } from '@/components/changeRequests/badges';
import { DecisionButtons } from '@/components/changeRequests/DecisionButtons';
import type { Deciding } from '@/components/changeRequests/DecisionSheet';
import { later } from '@/components/shell/later';
import { Badge, Button, Card, ListRow, Section } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { useProject } from '@/hooks/useProjects';
import { formatAgo } from '@/lib/format';
import { openItem } from '@/lib/links';
import { useClock } from '@/store/clock';

const BuildResultSheet = later('BuildResultSheet');
const DecisionSheet = later('DecisionSheet');

const SHOWN_AT_FIRST = 4;

interface ReviewCardProps {
  item: ReviewItem;
  onSettle(settling: Settling): void;
  onDecide(deciding: Deciding): void;
}

function ReviewCard({ item, onSettle, onDecide }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const project = useProject(item.projectId);
  const { nameOf } = useMembers();
  const now = useClock((clock) => clock.now);
  const isBuild = item.type === 'build';
  const name = nameOf(isBuild ? item.build.createdBy : item.changeRequest.proposerId);
  const open = (): void => openItem(item.type, item.id);
  return (
    <Card>
      <ListRow
        bare
        icon={isBuild ? platformIcons[item.build.platform] : stateLooks.proposed.icon}
        title={item.title}
        subtitle={t('reviews.byline', {
          project: project?.key,
          name,
          ago: formatAgo(item.waitingSince, now),
        })}
        badges={[isBuild ? signedBadge(item.build) : pointsBadge(item.changeRequest.pointsDelta)]}
        onPress={open}
      />
      {isBuild ? (
        <ResultButtons build={item.build} onSettle={onSettle} />
      ) : (
        <DecisionButtons
          request={item.changeRequest}
          onDecide={(decision) => onDecide({ request: item.changeRequest, decision })}
          otherwise={<Button look="ghost" icon="chatbubble" title={t('reviews.comment')} onPress={open} />}
        />
      )}
    </Card>
  );
}

export function ReviewQueueSection({ queue }: { queue: ReviewItem[] }): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  // The sheets outlive the queue, so that a refusal still shows after its item has left.
  const [settling, setSettling] = useState<Settling | null>(null);
  const [deciding, setDeciding] = useState<Deciding | null>(null);
  const shown = showsAll ? queue : queue.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      {queue.length > 0 && (
        <Section
          title={t('reviews.title')}
          icon="file-tray-full"
          action={<Badge tone="pink" text={t('reviews.count', { count: queue.length })} />}
        >
          {shown.map((item) => (
            <ReviewCard key={item.id} item={item} onSettle={setSettling} onDecide={setDeciding} />
          ))}
          {shown.length < queue.length && (
            <Button
              look="ghost"
              title={t('reviews.showAll', { count: queue.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Section>
      )}
      {settling && <BuildResultSheet {...settling} onClose={() => setSettling(null)} />}
      {deciding && <DecisionSheet {...deciding} onClose={() => setDeciding(null)} />}
    </>
  );
}
