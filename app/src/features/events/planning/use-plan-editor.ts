import { generateMatchups, type GolfEvent, type RoundPlan } from '@golf/core';
import { useServices } from '../../../services/context';
import { showToast } from '../../../ui/toasts';
import { useAction } from '../../../ui/use-action';
import { useEventApi } from '../use-event-api';

const SEED_RANGE = 2 ** 31;

export interface PlanEditor {
  /** Saves at once, and offers Undo in a toast with `message`. */
  savePlan(plan: RoundPlan, message: string): void;
  generatePlans(planIds: string[]): void;
  isBusy: boolean;
}

export function usePlanEditor(event: GolfEvent): PlanEditor {
  const { createId } = useServices();
  const eventApi = useEventApi(event.id);
  const { runAction, isBusy } = useAction();

  const saveWithUndo = async (plans: RoundPlan[], message: string): Promise<void> => {
    const savedEvent = await eventApi.savePlans(plans);
    // Undo carries the revision of this save, so the server refuses it once anyone has saved again.
    const previousPlans = plans.flatMap(({ id }) => {
      const previousPlan = event.rounds.find((plan) => plan.id === id);
      const savedPlan = savedEvent.rounds.find((plan) => plan.id === id);
      return previousPlan && savedPlan ? { ...previousPlan, revision: savedPlan.revision } : [];
    });
    showToast(message, () => runAction(() => eventApi.savePlans(previousPlans)));
  };
  const generatePlans = async (planIds: string[]): Promise<void> => {
    const seed = Math.floor(Math.random() * SEED_RANGE);
    await saveWithUndo(generateMatchups(event, planIds, seed, createId), 'Matchups generated');
  };
  return {
    savePlan: (plan, message) => runAction(() => saveWithUndo([plan], message)),
    generatePlans: (planIds) => runAction(() => generatePlans(planIds)),
    isBusy,
  };
}
