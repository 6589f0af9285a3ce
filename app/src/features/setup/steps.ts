const SETUP_STEPS = ['course', 'tee', 'players', 'matches', 'start'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export function getStepLabel(step: SetupStep): string {
  return `Step ${SETUP_STEPS.indexOf(step) + 1} of ${SETUP_STEPS.length}`;
}
