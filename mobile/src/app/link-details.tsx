export { LinkDetailsScreen as default } from '../features/linking/link-details-screen';
