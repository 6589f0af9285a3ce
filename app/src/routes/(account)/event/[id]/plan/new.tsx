export { NewPlanScreen as default } from '../../../../../features/events/planning/plan-editor-screens';
