export { StartScreen as default } from '../navigation/start-screen';
