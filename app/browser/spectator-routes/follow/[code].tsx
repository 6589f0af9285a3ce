export { FollowScreen as default } from '../../../src/features/follow/follow-screen';
