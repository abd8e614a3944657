import { accountSchema } from '@social-story/core/api/account.ts';
import {
  codeRequestSchema,
  codeVerificationSchema,
  deviceSignInSchema,
  sessionSchema,
} from '@social-story/core/api/auth.ts';
import type { AppContext } from '../../context.ts';
import { NO_CONTENT_RESPONSE, type RouteScope } from '../../http/route-scope.ts';
import { sendEmailCode } from './email-codes.ts';
import { addEmailAddress, closeSession, signInWithCode, signInWithDeviceSecret } from './service.ts';

export function addSignInRoutes(scope: RouteScope, context: AppContext): void {
  scope.post(
    '/auth/request',
    { schema: { body: codeRequestSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await sendEmailCode(context, 'sign-in', request.body.email, request.ip);
      return reply.status(204).send();
    },
  );

  scope.post(
    '/auth/verify',
    { schema: { body: codeVerificationSchema, response: { 200: sessionSchema } } },
    (request) => signInWithCode(context, request.body, request.ip),
  );

  scope.post('/auth/device', { schema: { body: deviceSignInSchema, response: { 200: sessionSchema } } }, (request) =>
    signInWithDeviceSecret(context, request.body.deviceSecret, request.ip),
  );
}

export function addSessionRoutes(scope: RouteScope, context: AppContext): void {
  scope.delete('/auth/session', { schema: { response: NO_CONTENT_RESPONSE } }, async (request, reply) => {
    await closeSession(context, request.session);
    return reply.status(204).send();
  });

  scope.post(
    '/account/email',
    { schema: { body: codeVerificationSchema, response: { 200: accountSchema } } },
    (request) => addEmailAddress(context, request.session, request.body),
  );
}
