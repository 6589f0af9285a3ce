import { listUpcomingReminders, type User } from '@golf/core';
import type { ReactNode } from 'react';
import { useAccount, useUser } from '../../account/context';
import { readJson } from '../../api/client';
import { ChoiceGroup, type Choice } from '../../ui/choice-group';
import { formatDate } from '../../ui/format-date';
import { Panel } from '../../ui/layout';
import { Section } from '../../ui/section';
import { PermissionPrompt } from '../notifications/permission-prompt';
import { useUserMutation } from './use-user-mutation';

const REMINDER_CHOICES: Choice<number>[] = [
  { value: 7, label: '7' },
  { value: 14, label: '14' },
  { value: 30, label: '30' },
  { value: 0, label: 'Off' },
];

function describeNextReminder(user: User): string {
  const [nextReminder] = listUpcomingReminders(user, Date.now());
  if (!nextReminder) return 'We won’t remind you to check your index.';
  return `Next reminder: ${formatDate(new Date(nextReminder.dueAt).toISOString())}`;
}

export function ReminderSection(): ReactNode {
  const { api } = useAccount();
  const user = useUser();
  const mutation = useUserMutation((reminderDays: number) =>
    readJson(api.me.reminders.$put({ json: { reminderDays } })),
  );
  return (
    <Section title="Handicap reminders">
      <Panel isPadded>
        <ChoiceGroup
          label="Days between reminders"
          hint={describeNextReminder(user)}
          choices={REMINDER_CHOICES}
          value={mutation.isPending ? mutation.variables : user.reminderDays}
          onChange={mutation.mutate}
        />
      </Panel>
      <PermissionPrompt />
    </Section>
  );
}
