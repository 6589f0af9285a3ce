export { EditRoundScreen as default } from '../../../../features/setup/edit-round-screen';
