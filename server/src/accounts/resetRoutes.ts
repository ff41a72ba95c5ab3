import type { FastifyInstance } from 'fastify';
import { createTransport } from 'nodemailer';
import * as v from 'valibot';

import {
  PasswordResetSchema,
  type ResetRequest,
  ResetRequestSchema,
} from '../../../core/schemas/account.schema';
import type { Context } from '../context';
import { Failure } from '../failures';
import type { MailSettings } from '../settings';
import {
  type Allowance,
  countAddressTry,
  countTry,
  TRY_WINDOW_MS,
} from '../tries';

import { resetMail } from './resetMail';
import { issueResetCode, resetPassword } from './resets';

const MAILS: Allowance = { scope: 'mail', limit: 3, windowMs: TRY_WINDOW_MS };

async function mailCode(
  context: Context,
  { smtpUrl, from }: MailSettings,
  { email, language }: ResetRequest,
): Promise<void> {
  const code = await issueResetCode(context, email);
  if (!code) return;
  await createTransport(smtpUrl).sendMail({
    from,
    to: { name: '', address: email },
    ...resetMail(code, language),
  });
}

export async function resetRoutes(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  const { mail } = context.settings;
  const sending = new Set<Promise<void>>();
  app.addHook('onClose', () => Promise.all(sending));

  app.post('/auth/password/forgot', async (request, reply) => {
    if (!mail) throw new Failure(404, 'notSetUp', 'This server sends no mail.');
    const asked = v.parse(ResetRequestSchema, request.body);
    await countAddressTry(context, MAILS.scope, request);
    await countTry(context, MAILS, asked.email);

    // Not awaited: neither the reply nor its timing may tell whether there is an account.
    const job: Promise<void> = mailCode(context, mail, asked)
      .catch(err => request.log.error({ err }, 'A reset code was not sent'))
      .finally(() => sending.delete(job));
    sending.add(job);
    return reply.code(202).send();
  });

  app.post('/auth/password/reset', async request => {
    const reset = v.parse(PasswordResetSchema, request.body);
    await countAddressTry(context, 'signIn', request);
    return resetPassword(context, reset);
  });
}
