import * as v from 'valibot';

import { LIMITS, MIN_PASSWORD_LENGTH } from '../limits';

import { IdSchema, InstantSchema, TimeZoneSchema } from './basics.schema';

export const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  v.rfcEmail(),
);

export const PasswordSchema = v.pipe(
  v.string(),
  v.minLength(MIN_PASSWORD_LENGTH),
  v.maxLength(LIMITS.fieldCharacters),
);

export const CredentialsSchema = v.object({
  email: EmailSchema,
  password: PasswordSchema,
});
export type Credentials = v.InferOutput<typeof CredentialsSchema>;

export const RegistrationSchema = v.object({
  ...CredentialsSchema.entries,
  timeZone: TimeZoneSchema,
});
export type Registration = v.InferOutput<typeof RegistrationSchema>;

export const UserSchema = v.object({
  id: IdSchema,
  email: v.nullable(v.string()),
  authMethod: v.picklist(['password', 'apple']),
  createdAt: InstantSchema,
});
export type User = v.InferOutput<typeof UserSchema>;

/** The reply of every route that signs someone in. */
export const SignInSchema = v.object({
  accessToken: v.string(),
  user: UserSchema,
});
export type SignIn = v.InferOutput<typeof SignInSchema>;
