export { RoundRedirect as default } from '../../../../features/rounds/round-redirect';
