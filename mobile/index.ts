import { devicePushService } from './src/features/alerts/device-push-service';
import { registerApp } from './src/register-app';

registerApp({ pushService: devicePushService });
