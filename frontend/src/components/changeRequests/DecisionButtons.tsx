import type { ChangeRequest } from '@cockpit/core/schemas/changeRequests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VerdictButtons } from '@/components/reviews/VerdictButtons';
import { Notice } from '@/components/ui';
import { useCanDecide, usePendingDecision, type Decision } from '@/hooks/useChangeRequests';

interface DecisionButtonsProps {
  request: ChangeRequest;
  onDecide(decision: Decision): void;
  /** Shown to those who may not decide. */
  otherwise: ReactElement;
}

export function DecisionButtons({ request, onDecide, otherwise }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const canDecide = useCanDecide(request);
  const pending = usePendingDecision(request.id);
  if (pending)
    return <Notice tone="warning" icon="time" text={t(`changeRequests.decision.pending.${pending}`)} />;
  if (!canDecide) return otherwise;
  return (
    <VerdictButtons
      subject={request.title}
      no={{ title: t('changeRequests.decide.rejected'), onPress: () => onDecide('rejected') }}
      yes={{ title: t('changeRequests.decide.approved'), onPress: () => onDecide('approved') }}
    />
  );
}
