export { EventLayout as default } from '../../../../features/events/event-layout';
