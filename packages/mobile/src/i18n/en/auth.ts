// Signing in.

export const auth = {
  appName: 'Kickstand',
  tagline: 'Lock, find and guard your ride on campus.',
  sessionEnded: 'Your session has ended. Please sign in again.',
  contact: 'Phone number or e-mail',
  contactHint: 'We’ll send you a code. New here? That also makes your account.',
  sendCode: 'Send code',
  sentTo: 'We sent a 6-digit code to {{contact}}. It works for 10 minutes.',
  code: 'Code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
};
