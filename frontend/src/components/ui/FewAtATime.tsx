import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

const MORE_AT_A_TIME = 25;

interface FewAtATimeProps<Item> {
  items: readonly Item[];
  atFirst: number;
  children(item: Item): ReactElement;
}

/** Rows inside a page that scrolls as a whole, where a sprint's thousands can't all be drawn. */
export function FewAtATime<Item extends { id: string }>({
  items,
  atFirst,
  children,
}: FewAtATimeProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atFirst);
  return (
    <>
      {items.slice(0, shown).map((item) => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
      {items.length > shown && (
        <Button
          look="quiet"
          title={t('tasks.showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </>
  );
}
