import { createApp } from '@countersign/mobile/App';
import { registerRootComponent } from 'expo';

import { DemoLogins } from './DemoLogins';
import { createLocalPushChannel } from './localPushChannel';
import { systemNotifications } from './systemNotifications';

const pushChannel = createLocalPushChannel(systemNotifications);

// Browser tests read the delivered notifications from this global.
globalThis.pushRecord = pushChannel.record;

registerRootComponent(createApp({ pushChannel, SignInExtras: DemoLogins }));
