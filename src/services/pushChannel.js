/**
 * How alerts reach a phone whose app is closed. Swathline comes with no push vendor: a deployment
 * implements this interface, and its entry hands the result in as `services.push`.
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<string>} register Gives this device's token, which the app stores
 *   through `registerPushToken`.
 * @property {(listener: (alert: object) => void) => () => void} onAlert Calls `listener` with each
 *   alert that is pushed while the app is open. Returns a function that stops it.
 * @property {() => Promise<'granted' | 'denied'>} permission Whether notifications may be shown.
 *   It is called first, so this is the place to ask.
 */

export {};
