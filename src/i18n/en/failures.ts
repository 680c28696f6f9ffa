export const failures = {
  offline: 'No connection. Try again when you have a signal.',
  unauthorized: 'You were signed out. Sign in again: nothing is lost.',
  notFound: 'That is no longer there.',
  conflict: 'This was changed on another phone. Try again.',
  rateLimited: 'Too many tries. Wait a little, then try again.',
  refused: 'That wasn’t accepted. Check it and try again.',
  server: 'Najimi’s server is having trouble. Try again in a moment.',
  notSaved:
    'Couldn’t save: this phone’s storage may be full. Nothing is lost. Free up some space and try again.',
  unexpected: 'Something went wrong. Try again.',
};
