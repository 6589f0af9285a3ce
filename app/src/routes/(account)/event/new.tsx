export { NewEventScreen as default } from '../../../features/events/settings-screens';
