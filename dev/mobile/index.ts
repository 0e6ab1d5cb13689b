import { registerApp } from '@foyerkey/mobile/src/register-app';
import { FakePushService } from './fake-push-service';

registerApp({ pushService: new FakePushService() });
