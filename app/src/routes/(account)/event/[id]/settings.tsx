export { EventSettingsScreen as default } from '../../../../features/events/settings-screens';
