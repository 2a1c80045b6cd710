import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Spinner, Text } from '@/components/ui';
import { PlainBody } from './PlainBody';

// Not `lazy`, whose spinner React would keep up for 300 ms.
const useRenderer = create<{ Body?: ComponentType<{ body: string }> }>(() => ({}));

/** The library is large, so this is the only way to it. A browser that can't fetch it shows the plain text. */
async function loadRenderer(): Promise<void> {
  const loaded = await import('./MarkdownBody').catch(() => null);
  useRenderer.setState({ Body: loaded?.MarkdownBody ?? PlainBody });
}

export function DocBody({ body }: { body: string }): ReactElement {
  const { t } = useTranslation();
  const { Body } = useRenderer();
  useEffect(() => void loadRenderer(), []);
  if (!body.trim()) return <Text color="muted">{t('docs.noText')}</Text>;
  return Body ? <Body body={body} /> : <Spinner />;
}
