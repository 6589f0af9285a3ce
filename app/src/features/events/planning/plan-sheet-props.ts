import type { RoundPlan } from '@golf/core';
import type { PlanProps } from '../event-gate';

/** The props of a sheet that edits a planned round. */
export interface PlanSheetProps extends PlanProps {
  /** Closes the sheet and saves `plan`. `message` goes in the toast that offers Undo. */
  onSave(plan: RoundPlan, message: string): void;
  onClose(): void;
}
