import { readSteps } from '@cockpit/core/rules/testRuns';
import { testCaseFieldsSchema, type TestCase } from '@cockpit/core/schemas/qa';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { FormSheet, TextField } from '@/components/form';
import { useEditForm } from '@/hooks/useEditForm';
import { addTestCase, changeTestCase } from '@/hooks/useTestCases';
import { t } from '@/lib/i18n';

// The steps share one box, so an error in one of them is shown there, with its number.
const typedSteps = z.string().transform((text, context) => {
  const { data, error } = testCaseFieldsSchema.shape.steps.safeParse(readSteps(text));
  for (const { path, message } of error?.issues ?? []) {
    context.addIssue(path.length > 0 ? t('qa.stepError', { step: Number(path[0]) + 1, message }) : message);
  }
  return data ?? z.NEVER;
});

interface TestCaseSheetProps {
  projectId: string;
  testCase?: TestCase;
  onClose(): void;
}

export function TestCaseSheet({ projectId, testCase, onClose }: TestCaseSheetProps): ReactElement {
  const form = useEditForm({
    schema: testCaseFieldsSchema.extend({ steps: typedSteps }),
    defaults: { title: testCase?.title ?? '', steps: testCase?.steps.join('\n') ?? '' },
    save: (values, changed) =>
      (testCase ? changeTestCase(testCase, changed) : addTestCase(projectId, values)).then(onClose),
  });
  return (
    <FormSheet
      title={t(testCase ? 'qa.editCase' : 'qa.newCase')}
      form={form}
      submitLabel={t('qa.saveCase')}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('qa.titleField')} autoFocus={!testCase} />
      <TextField
        form={form}
        name="steps"
        label={t('qa.steps')}
        hint={t('qa.stepsHint')}
        multiline
        numberOfLines={7}
      />
    </FormSheet>
  );
}
