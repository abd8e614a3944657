import { codeRequestSchema, codeVerificationSchema } from '@social-story/core/api/auth.ts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { prepareErrorReply } from '../../http/error-handler.ts';
import { sendPage } from '../../http/html.ts';
import { NO_CONTENT_RESPONSE, type RouteScope } from '../../http/route-scope.ts';
import { sendEmailCode } from '../auth/email-codes.ts';
import { DELETED_PAGE, NO_ACCOUNT_PAGE, renderCodePage, renderEmailPage } from './pages.ts';
import { deleteAccount, deleteAccountWithCode } from './service.ts';

const submittedFormSchema = z.object({ email: z.string() });

export function addAccountDeletionRoute(scope: RouteScope, context: AppContext): void {
  scope.delete('/account', { schema: { response: NO_CONTENT_RESPONSE } }, async (request, reply) => {
    await deleteAccount(context, request.accountId);
    return reply.status(204).send();
  });
}

/** Shows the submitted form again, with the error and the typed address. */
function createFormErrorHandler(
  renderPage: typeof renderEmailPage,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const { code } = prepareErrorReply(error, request, reply);
    sendPage(reply, renderPage(submittedFormSchema.safeParse(request.body).data?.email, code));
  };
}

export function addDeletionPageRoutes(scope: RouteScope, context: AppContext): void {
  scope.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );

  scope.get('/delete-account', (_request, reply) => sendPage(reply, renderEmailPage()));

  scope.post(
    '/delete-account',
    { schema: { body: codeRequestSchema }, errorHandler: createFormErrorHandler(renderEmailPage) },
    async (request, reply) => {
      await sendEmailCode(context, 'delete-account', request.body.email, request.ip);
      return sendPage(reply, renderCodePage(request.body.email));
    },
  );

  scope.post(
    '/confirm-deletion',
    { schema: { body: codeVerificationSchema }, errorHandler: createFormErrorHandler(renderCodePage) },
    async (request, reply) => {
      const isDeleted = await deleteAccountWithCode(context, request.body);
      return sendPage(reply, isDeleted ? DELETED_PAGE : NO_ACCOUNT_PAGE);
    },
  );
}
