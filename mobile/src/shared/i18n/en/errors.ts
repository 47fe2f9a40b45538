import {
  MAX_MESSAGE_LENGTH,
  MAX_UPLOAD_MEGABYTES,
  MIN_PASSWORD_LENGTH,
} from '@porchnote/contracts';

/** By error code. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network_error: 'Can’t reach Porchnote. Check your connection and try again.',
  unavailable:
    'Porchnote is briefly unavailable. Please try again in a moment.',
  storage_error:
    'Couldn’t save to this phone. Free up some space and try again.',
  upload_interrupted: 'The upload kept getting interrupted.',
  message_too_long: `That’s over the limit of ${MAX_MESSAGE_LENGTH.toLocaleString('en-US')} characters. Please send it in parts.`,
  too_large: `That’s over the ${MAX_UPLOAD_MEGABYTES} MB limit.`,
  invalid_request: 'Porchnote couldn’t accept that. Check it and try again.',
  unsupported_audio: 'That recording couldn’t be read.',
  unauthenticated: 'Please sign in again.',
  invalid_credentials: 'That email and password don’t match.',
  invalid_id_token: 'Single sign-on didn’t work. Please start it again.',
  forbidden: 'Your account can’t do that.',
  not_found: 'This is no longer available.',
  email_taken: 'There’s already an account with this email. Sign in instead.',
  duplicate_contact: 'You already have a contact with this email or phone.',
  invite_expired:
    'This invite has expired or was already used. Please contact your agent for a new one.',
  reset_token_expired:
    'This reset link has expired or was already used. Please ask for a new one.',
  rate_limited: 'Too many tries. Please wait a few minutes.',
  invite_limit_reached:
    'The daily invite limit is reached. Please try again tomorrow.',
  not_configured: 'This isn’t set up on your Porchnote server.',
};

/** By the message code of a field schema. */
export const fieldErrors = {
  unknown: 'Please check this.',
  required: 'This is required.',
  too_long: 'This is too long.',
  too_many: 'That’s too many.',
  too_large: 'This is too large.',
  invalid_email: 'Enter an email like name@example.com.',
  invalid_phone:
    'Enter the number with its area code. Outside the US, start with + and the country code.',
  email_or_phone_required: 'Enter a phone number or an email.',
  no_phone: 'This contact no longer has a phone number.',
  no_email: 'This contact no longer has an email.',
  password_too_short: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  wrong_password: 'That isn’t your current password.',
  email_taken: 'There’s already an account with this email.',
  duplicate_contact: 'Another of your contacts already has this.',
  max_below_min: 'This is below the minimum.',
  invalid_number: 'Enter a number.',
  negative_number: 'This can’t be negative.',
  ambiguous_separator: 'Check the commas and periods, as in 500,000.',
  abbreviated_price: 'Enter the full price, like 600,000 or 600k.',
  status_required: 'Choose at least one status.',
  price_required: 'Enter a price.',
  rate_out_of_range: 'Enter a rate from 0 to 20.',
  term_out_of_range: 'Enter 5 to 40 years.',
  down_payment_above_price: 'This can’t be more than the price.',
};
