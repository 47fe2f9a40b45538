// Mustache templates. Every value is inserted with {{name}}, which escapes it.
import {PAGE_STYLES} from './styles';

export interface PageTemplate {
  title: string;
  content: string;
}

export const LAYOUT = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{> title}} · Porchnote</title>
  <link rel="icon" href="data:,">
  <style>${PAGE_STYLES}</style>
</head>
<body>
  <header>
    <svg width="32" height="32" viewBox="0 0 1024 1024" aria-hidden="true">
      <rect width="1024" height="1024" rx="232" fill="currentColor"/>
      <path d="M512 180L840 480H764V734H478L328 840V734H260V480H184Z" fill="#FFF" stroke="#FFF" stroke-width="24" stroke-linejoin="round"/>
      <path d="M390 546h0M512 546h0M634 546h0" stroke="currentColor" stroke-width="84" stroke-linecap="round"/>
    </svg>
    Porchnote
  </header>
  <main>
    <h1>{{> title}}</h1>
    {{> content}}
  </main>
</body>
</html>`;

const OPEN_APP_BUTTON =
  '<a class="button" href="{{appLink}}">Open Porchnote</a>';

const STORE_LINKS = `
  {{#stores.length}}
  <nav>{{#stores}}<a class="button secondary" href="{{url}}">{{name}}</a>{{/stores}}</nav>
  {{/stores.length}}`;

const INSTALL_SECTION = `
  <section>
    <h2>Nothing opened?</h2>
    <p>Porchnote is a phone app. Install it on your phone, sign in, then open this link there.</p>
    ${STORE_LINKS}
  </section>`;

export const INVITE_PAGE: PageTemplate = {
  title: '{{agentName}} invited you',
  content: `
  <p>Share homes, notes and messages on one private board.</p>
  ${OPEN_APP_BUTTON}
  <section>
    <h2>Don’t have the app yet?</h2>
    ${STORE_LINKS}
    <p>Install Porchnote, then come back and tap Open Porchnote. Or copy this link and paste it when you sign up:</p>
    <code>{{inviteUrl}}</code>
  </section>`,
};

export const INVITE_EXPIRED_PAGE: PageTemplate = {
  title: 'This invite has expired or was already used',
  content: `
  <p>Please contact your agent for a new one.</p>
  <section>
    <h2>Already joined?</h2>
    <p>Your board is waiting in the app.</p>
    ${OPEN_APP_BUTTON}
  </section>`,
};

export const BOARD_PAGE: PageTemplate = {
  title: 'Catch up on your board',
  content: `
  <p>Read and answer your messages in the app.</p>
  ${OPEN_APP_BUTTON}
  ${INSTALL_SECTION}`,
};

export const LISTING_PAGE: PageTemplate = {
  title: 'A home was shared with you',
  content: `
  <p>See its photos, details and estimated monthly payment in the app.</p>
  ${OPEN_APP_BUTTON}
  ${INSTALL_SECTION}`,
};

export const RESET_PASSWORD_PAGE: PageTemplate = {
  title: 'Choose a new password',
  content: `
  <p>This signs you out on your other devices.</p>
  ${OPEN_APP_BUTTON}
  <section>
    <form method="post">
      <label for="password">Or enter a new password here</label>
      <input id="password" name="password" type="password" autocomplete="new-password" required
        minlength="{{minLength}}" maxlength="{{maxLength}}" aria-describedby="hint">
      {{^isInvalid}}<p id="hint">At least {{minLength}} characters.</p>{{/isInvalid}}
      {{#isInvalid}}<p id="hint" class="error" role="alert">Use {{minLength}} to {{maxLength}} characters.</p>{{/isInvalid}}
      <button class="button secondary">Save password</button>
    </form>
  </section>`,
};

export const RESET_EXPIRED_PAGE: PageTemplate = {
  title: 'This link has expired or was already used',
  content: `
  <p>You can ask for a new one on the app’s sign-in screen.</p>
  ${OPEN_APP_BUTTON}`,
};

export const PASSWORD_CHANGED_PAGE: PageTemplate = {
  title: 'Your password was changed',
  content: `
  <p>Sign in with your new password.</p>
  ${OPEN_APP_BUTTON}`,
};

export const DELETE_ACCOUNT_PAGE: PageTemplate = {
  title: 'Delete your account',
  content: `
  <ol>
    <li>Open Porchnote and sign in.</li>
    <li>Go to Profile.</li>
    <li>Tap Delete account and confirm.</li>
  </ol>
  {{#supportEmail}}
  <p>Can’t use the app? Write to <a href="mailto:{{supportEmail}}">{{supportEmail}}</a> from your account’s email address.</p>
  {{/supportEmail}}
  <section>
    <h2>What is erased at once</h2>
    <p>Your profile, sign-in details, contacts, voice notes, private searches, likes, dislikes and activity.</p>
    <h2>What stays</h2>
    <p>The other person on each board keeps what was posted there. Your agent keeps their own record of you.</p>
    {{#privacyPolicyUrl}}<a href="{{privacyPolicyUrl}}">Privacy policy</a>{{/privacyPolicyUrl}}
  </section>`,
};
