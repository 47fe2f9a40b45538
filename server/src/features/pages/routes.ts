import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import {
  formatAppLink,
  formatPublicLink,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  normalizeLine,
} from '@porchnote/contracts';
import {z} from 'zod';
import type {HttpServer, ServerContext} from '../../context';
import {PASSWORD_RESET_RATE_LIMIT} from '../auth/rateLimits';
import {isResetTokenValid, resetPassword} from '../auth/resetPassword';
import {findInvite} from '../invites/pendingInvites';
import {sendPage} from './sendPage';
import * as templates from './templates';

// Any id passes, so that a malformed link gets a page and not the API's JSON error.
const schema = {params: z.object({id: z.string().overwrite(normalizeLine)})};
const resetFormSchema = z.object({password: newPasswordSchema});

function getResetFormValues(resetToken: string, isInvalid: boolean): object {
  return {
    appLink: formatAppLink('reset-password', resetToken),
    minLength: MIN_PASSWORD_LENGTH,
    maxLength: MAX_PASSWORD_LENGTH,
    isInvalid,
  };
}

/** The form serves someone who reads their mail on a computer. */
function registerResetPasswordPage(
  pages: HttpServer,
  context: ServerContext,
): void {
  const {config, database} = context;

  pages.get('/reset-password/:id', {schema}, async ({params}, reply) => {
    if (!(await isResetTokenValid(database, params.id))) {
      return sendPage(reply.status(410), config, templates.RESET_EXPIRED_PAGE);
    }
    const values = getResetFormValues(params.id, false);
    return sendPage(reply, config, templates.RESET_PASSWORD_PAGE, values);
  });

  pages.post(
    '/reset-password/:id',
    {schema, config: {rateLimit: PASSWORD_RESET_RATE_LIMIT}},
    async ({params, body}, reply) => {
      const form = resetFormSchema.safeParse(body).data;
      if (!form) {
        const values = getResetFormValues(params.id, true);
        return sendPage(
          reply.status(400),
          config,
          templates.RESET_PASSWORD_PAGE,
          values,
        );
      }
      return (await resetPassword(context, params.id, form.password))
        ? sendPage(reply, config, templates.PASSWORD_CHANGED_PAGE)
        : sendPage(reply.status(410), config, templates.RESET_EXPIRED_PAGE);
    },
  );
}

/** The HTML pages that links open in a browser. Call it in a plugin scope, which keeps form bodies out of the API. */
export async function registerPageRoutes(
  pages: HttpServer,
  context: ServerContext,
): Promise<void> {
  const {config, database} = context;
  await pages.register(helmet);
  await pages.register(formBody);
  registerResetPasswordPage(pages, context);

  pages.get('/invite/:id', {schema}, async ({params}, reply) => {
    const invite = await findInvite(database, params.id);
    if (!invite) {
      return sendPage(reply.status(410), config, templates.INVITE_EXPIRED_PAGE);
    }
    return sendPage(reply, config, templates.INVITE_PAGE, {
      agentName: invite.agentName,
      appLink: formatAppLink('invite', params.id),
      inviteUrl: formatPublicLink(config.PUBLIC_URL, 'invite', params.id),
    });
  });

  pages.get('/board/:id', {schema}, ({params}, reply) =>
    sendPage(reply, config, templates.BOARD_PAGE, {
      appLink: formatAppLink('board', params.id),
    }),
  );

  pages.get('/listing/:id', {schema}, ({params}, reply) =>
    sendPage(reply, config, templates.LISTING_PAGE, {
      appLink: formatAppLink('listing', params.id),
    }),
  );

  pages.get('/delete-account', (_request, reply) =>
    sendPage(reply, config, templates.DELETE_ACCOUNT_PAGE, {
      supportEmail: config.SUPPORT_EMAIL,
      privacyPolicyUrl: config.PRIVACY_POLICY_URL,
    }),
  );
}
