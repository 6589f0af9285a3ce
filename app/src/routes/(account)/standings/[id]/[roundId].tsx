export { MemberRoundScreen as default } from '../../../../features/standings/member-round-screen';
