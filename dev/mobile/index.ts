import { registerApp } from '@foyerkey/mobile/src/register-app';
import { installFakePushService } from './fake-push-service';

registerApp({ pushService: installFakePushService() });
