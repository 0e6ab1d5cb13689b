export { LinkDeviceScreen as default } from '../features/linking/link-device-screen';
