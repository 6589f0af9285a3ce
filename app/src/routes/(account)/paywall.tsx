export { PaywallScreen as default } from '../../features/subscriptions/paywall-screen';
