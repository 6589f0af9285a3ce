export { JoinScreen as default } from '../../../features/invitations/join-screen';
