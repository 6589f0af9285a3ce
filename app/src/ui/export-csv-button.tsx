import { normalizeSearchText } from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useServices } from '../services/context';
import { Button } from './button';
import { showError } from './toasts';

/** Keeps a file name of four-byte characters under the usual limit of 255 bytes. */
const MAX_TITLE_LENGTH = 50;

interface ExportCsvButtonProps {
  /** What is exported, such as "standings". It follows `title` in the file's name. */
  subject: string;
  title: string;
  fetchCsv(): Promise<{ csv: string }>;
}

export function ExportCsvButton({ subject, title, fetchCsv }: ExportCsvButtonProps): ReactNode {
  const { sharing } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const { csv } = await fetchCsv();
      const shortTitle = Array.from(normalizeSearchText(title)).slice(0, MAX_TITLE_LENGTH).join('');
      const fileName = `${shortTitle} ${subject}.csv`.trim().replace(/ +/g, '-');
      await sharing.shareFile({ fileName, mimeType: 'text/csv', content: csv, encoding: 'utf8' });
    },
    onError: showError,
  });
  return (
    <Button
      label={`Export ${subject} as CSV`}
      variant="secondary"
      icon={Download}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
