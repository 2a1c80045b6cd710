import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner, Text } from '@/components/ui';
import { PlainBody } from './PlainBody';

// The library is large, so this is the only way to it. A browser that can't fetch it shows the plain text.
const MarkdownBody = lazy(() =>
  import('./MarkdownBody').then(
    (loaded) => ({ default: loaded.MarkdownBody }),
    () => ({ default: PlainBody }),
  ),
);

export function DocBody({ body }: { body: string }): ReactElement {
  const { t } = useTranslation();
  if (!body.trim()) return <Text color="muted">{t('docs.noText')}</Text>;
  return (
    <Suspense fallback={<Spinner />}>
      <MarkdownBody body={body} />
    </Suspense>
  );
}
