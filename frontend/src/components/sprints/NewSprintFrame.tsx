import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import { links } from '@/lib/links';

export function NewSprintFrame(
  screen: Pick<ComponentProps<typeof Screen>, 'children' | 'footer'>,
): ReactElement {
  const { t } = useTranslation();
  return <Screen {...screen} wide title={t('sprints.new.title')} parent={links.today} />;
}
