import { Platform } from 'react-native';

// @date-fns/tz reads UTC offsets through Intl.DateTimeFormat options that Hermes lacks. The order is significant.
// Expo removes this branch from the web bundle.
if (Platform.OS !== 'web') {
    require('@formatjs/intl-getcanonicallocales/polyfill.js');
    require('@formatjs/intl-locale/polyfill.js');
    require('@formatjs/intl-pluralrules/polyfill.js');
    require('@formatjs/intl-pluralrules/locale-data/en.js');
    require('@formatjs/intl-numberformat/polyfill.js');
    require('@formatjs/intl-numberformat/locale-data/en.js');
    require('@formatjs/intl-datetimeformat/polyfill.js');
    require('@formatjs/intl-datetimeformat/locale-data/en.js');
    require('@formatjs/intl-datetimeformat/add-all-tz.js');
}
