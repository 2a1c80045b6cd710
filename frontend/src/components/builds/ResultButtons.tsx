import { buildLabel } from '@cockpit/core/rules/builds';
import type { Build } from '@cockpit/core/schemas/builds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VerdictButtons } from '@/components/reviews/VerdictButtons';
import type { Settling } from './BuildResultSheet';

export function ResultButtons({
  build,
  onSettle,
}: {
  build: Build;
  onSettle(settling: Settling): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <VerdictButtons
      subject={buildLabel(build)}
      no={{ title: t('builds.settle.failed'), onPress: () => onSettle({ build, result: 'failed' }) }}
      yes={{ title: t('builds.settle.passed'), onPress: () => onSettle({ build, result: 'passed' }) }}
    />
  );
}
