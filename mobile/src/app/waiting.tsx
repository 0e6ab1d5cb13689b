export { WaitingScreen as default } from '../features/linking/waiting-screen';
