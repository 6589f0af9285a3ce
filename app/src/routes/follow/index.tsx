export { FollowCodeScreen as default } from '../../features/follow/follow-code-screen';
