export { RequestScreen as default } from '../../features/linking/request-screen';
