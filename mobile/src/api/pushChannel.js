/**
 * Delivers notifications to this device. The app contains no implementation: an entry point passes one to createApp.
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<'granted' | 'denied'>} register Registers the device and resolves with the permission.
 *   Called after sign-in and on each return to the foreground, so it must be idempotent and prompt at most once.
 * @property {(handler: (message: PushMessage) => void) => () => void} onReceive Adds a handler and returns the function
 *   that removes it.
 * @property {(isEnabled: boolean) => void} setEnabled Follows the user's notification toggle; false after sign-out.
 *
 * @typedef {object} PushMessage
 * @property {object} notification The Notification record.
 * @property {boolean} isTapped True if the user tapped a system notification, which opens its target. False if the
 *   notification arrived in the foreground, which shows an in-app notice.
 */
