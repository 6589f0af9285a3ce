export { GuestScreen as default } from '../../features/guests/guest-screen';
