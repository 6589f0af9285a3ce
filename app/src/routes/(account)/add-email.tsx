export { AddEmailScreen as default } from '../../features/social-sign-in/add-email-screen';
