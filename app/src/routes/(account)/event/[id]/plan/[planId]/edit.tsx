export { EditPlanScreen as default } from '../../../../../../features/events/planning/plan-editor-screens';
