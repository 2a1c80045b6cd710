import { newPinRequest, type DesignItem } from '@cockpit/core/schemas/designs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '@/components/form';
import { addPin, type Spot } from '@/hooks/useDesigns';
import { useEditForm } from '@/hooks/useEditForm';

interface NewPinSheetProps {
  design: DesignItem;
  spot: Spot;
  onClose(): void;
}

export function NewPinSheet({ design, spot, onClose }: NewPinSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: newPinRequest.pick({ body: true }),
    defaults: { body: '' },
    save: ({ body }) => addPin(design, spot, body).then(onClose),
  });
  return (
    <FormSheet title={t('designs.newPin')} form={form} submitLabel={t('designs.addPin')} onClose={onClose}>
      <TextField form={form} name="body" label={t('designs.comment')} multiline autoFocus />
    </FormSheet>
  );
}
