import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBinding, type Bound } from '@/components/form';
import { Notice } from '@/components/ui';
import { ReleasePicker } from './ReleasePicker';

export function ReleaseField<Typed extends FieldValues>({
  projectId,
  ...bound
}: Pick<Bound<Typed>, 'form' | 'name'> & { projectId: string }): ReactElement {
  const { value, onChange, error } = useBinding<string | null, Typed>(bound);
  return (
    <>
      <ReleasePicker projectId={projectId} value={value} onChange={onChange} />
      {error ? <Notice tone="danger" text={error} /> : null}
    </>
  );
}
