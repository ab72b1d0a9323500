/**
 * @typedef {object} PushMessage
 * @property {string} id A message replaces a displayed one with the same id.
 * @property {string} userId The recipient.
 * @property {string} title
 * @property {string | null} body
 * @property {{ name: string, params?: object }} target The route that a tap opens.
 */

/**
 * The interface of `platform.push`, which is absent where push is unavailable.
 *
 * @typedef {object} PushService
 * @property {(options: { shouldPrompt: boolean }) => Promise<string | null>} register Resolves
 *   with the device token, or with null if the system's permission is not granted.
 * @property {(listener: (event: { message: PushMessage, isPressed: boolean }) => void) => () => void} onMessage
 *   Reports each tap, and each message that arrives from outside the app. Returns a function
 *   that unsubscribes.
 * @property {(isEnabled: boolean) => Promise<void>} setEnabled False also removes displayed messages.
 * @property {(message: PushMessage) => Promise<void>} displayMessage Does nothing while disabled.
 */

export {};
