export { HiddenRoundsScreen as default } from '../../features/rounds/hidden-rounds-screen';
