export { EventInvitationScreen as default } from '../../../../features/events/invitation-screen';
