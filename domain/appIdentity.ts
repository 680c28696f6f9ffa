/** The iOS bundle identifier, the Android package and, as RFC 8252 advises, the URL scheme. */
export const APP_ID = 'app.najimi.mobile';

/** Where the system browser hands back to the phone app after a social sign-in. */
export const APP_RETURN_URL = `${APP_ID}://signin`;
