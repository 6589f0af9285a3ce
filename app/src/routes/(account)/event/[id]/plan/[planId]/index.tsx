export { PlanScreen as default } from '../../../../../../features/events/planning/plan-screen';
