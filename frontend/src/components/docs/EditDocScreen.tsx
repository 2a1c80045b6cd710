import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components/ui';
import { useDocDraft } from '@/hooks/useDocDraft';
import { changeDoc, useDoc } from '@/hooks/useDocs';
import { goBack, itemLink } from '@/lib/links';
import { showSnack } from '@/store/snackbar';
import { DocEditor } from './DocEditor';

export function EditDocScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const draft = useDocDraft(id);
  const read = useDoc(id);
  // Held from the first answer, so that the text stays on screen even if the doc is deleted meanwhile.
  const [doc, setDoc] = useState(read.data);
  if (!doc && read.data) setDoc(read.data);

  const frame = { title: t('docs.editDoc'), parent: itemLink('doc', id) };
  if (!doc || draft === undefined) {
    return (
      <Screen {...frame}>
        <Loaded read={read}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <DocEditor
      {...frame}
      doc={doc}
      draftKey={id}
      draft={draft}
      save={async (_values, { changes, baseRevision }) => {
        const outcome = Object.keys(changes).length > 0 && (await changeDoc(doc, changes, baseRevision));
        if (outcome && outcome.didConflict) showSnack({ message: t('docs.savedAsCopy') });
        return () => goBack(frame.parent);
      }}
    />
  );
}
