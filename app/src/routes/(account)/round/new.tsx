export { NewRoundScreen as default } from '../../../features/setup/new-round-screen';
