import { getTeeTime } from '@golf/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { TimeField } from '../../../ui/date-field';
import { Sheet } from '../../../ui/sheet';
import { DEFAULT_TEE_TIME } from './plan-form';
import type { PlanSheetProps } from './plan-sheet-props';

export function TeeTimeSheet({
  plan,
  groupIndex,
  onSave,
  onClose,
}: PlanSheetProps & { groupIndex: number }): ReactNode {
  const [pickedTime, setPickedTime] = useState(getTeeTime(plan, groupIndex) ?? DEFAULT_TEE_TIME);
  const saveTeeTime = (teeTime: string | null): void => {
    const groups = plan.groups.map((group, index) => (index === groupIndex ? { ...group, teeTime } : group));
    onSave({ ...plan, groups }, 'Tee time changed');
  };
  return (
    <Sheet
      title={`Group ${groupIndex + 1}`}
      onClose={onClose}
      footer={<Button label="Save tee time" onPress={() => saveTeeTime(pickedTime)} />}
    >
      <TimeField label="Tee time" value={pickedTime} onChange={setPickedTime} />
      {plan.groups[groupIndex]?.teeTime ? (
        <Button label="Follow the round’s tee times" variant="plain" onPress={() => saveTeeTime(null)} />
      ) : null}
    </Sheet>
  );
}
