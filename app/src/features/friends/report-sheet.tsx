import { reportSchema, type AccountPerson, type Report } from '@golf/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useAccount } from '../../account/context';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChoiceGroup, type Choice } from '../../ui/choice-group';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toasts';

const REASON_CHOICES: Choice<Report['reason']>[] = [
  { value: 'harassment', label: 'Harassment' },
  { value: 'offensiveName', label: 'Offensive name' },
  { value: 'impersonation', label: 'Impersonation' },
  { value: 'spam', label: 'Spam' },
  { value: 'other', label: 'Other' },
];

export function ReportSheet({ account, onClose }: { account: AccountPerson; onClose(): void }): ReactNode {
  const { api } = useAccount();
  const [reportId] = useState(useServices().createId);
  const form = useSchemaForm({
    schema: reportSchema,
    defaultValues: { id: reportId, details: '' },
    onSubmit: async (report) => {
      await api.friends[':id'].reports.$post({ param: { id: account.id }, json: report });
      onClose();
      showToast('Report sent. Thank you.');
    },
  });
  const { field: reasonField, fieldState: reasonState } = useController({ control: form.control, name: 'reason' });
  return (
    <Sheet
      title={`Report ${account.name}`}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Send report" isBusy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <ChoiceGroup label="Reason" choices={REASON_CHOICES} value={reasonField.value} onChange={reasonField.onChange} />
      <Banner message={reasonState.error?.message} />
      <FormField
        control={form.control}
        name="details"
        label="What happened"
        hint="Optional. Only the people who run the app see your report."
      />
      <Banner message={form.formError} />
    </Sheet>
  );
}
