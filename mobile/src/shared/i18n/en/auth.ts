import {MIN_PASSWORD_LENGTH} from '@porchnote/contracts';

export const auth = {
  tagline: 'Your whole home search, on one board.',
  signIn: 'Sign in',
  signUp: 'Create account',
  signUpPrompt: 'New here? Create an account',
  signInPrompt: 'I already have an account',
  singleSignOn: 'Continue with single sign-on',
  sessionExpired:
    'Please sign in again. Your drafts and unsent messages are safe.',
  signInToJoin: 'Sign in to continue with your invite.',
  confirmTitle: 'Confirm your details',
  name: 'Full name',
  email: 'Email',
  phone: 'Phone (optional)',
  password: 'Password',
  passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  role: 'I am',
  roles: {agent: 'An agent', client: 'A client'},
  roleRequired: 'Choose whether you’re an agent or a client.',
  inviteLinkHint:
    'Paste it if your agent sent you one. You can also do this later.',
  skipInvite: 'Continue without the invite',
  forgotPassword: 'Forgot your password?',
  resetTitle: 'Reset password',
  resetIntro:
    'Enter your email and we’ll send you a link to choose a new password.',
  sendResetLink: 'Send link',
  resetSentTitle: 'Check your email',
  resetSent:
    'If {{email}} has a Porchnote password, a link is on its way. Open it on this phone.',
  resetUnavailableTitle: 'Reset by email isn’t set up',
  resetUnavailable:
    'This Porchnote server can’t send email. Please contact {{support}} for help.',
  genericSupport: 'your brokerage',
  newPasswordTitle: 'Choose a new password',
  newPassword: 'New password',
  newPasswordIntro: 'You’ll be signed out on your other devices.',
  savePassword: 'Save and sign in',
  requestNewLink: 'Ask for a new link',
};
