export { PersonScreen as default } from '../../../features/friends/person-screen';
