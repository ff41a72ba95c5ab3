import * as v from 'valibot';

import { LIMITS, MIN_PASSWORD_LENGTH } from '../limits';

import {
  IdSchema,
  InstantSchema,
  LanguageSchema,
  TimeZoneSchema,
} from './basics.schema';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_MINUTES = 15;
/** The longest wait after too many tries. */
export const TRY_WINDOW_MINUTES = 15;

// A rule's message is a key that the forms word in the user's language.

export const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  // A Turkish keyboard capitalises i as İ, which lower-cases to two characters.
  v.transform(text => text.replace(/İ/g, 'i').toLowerCase()),
  v.nonEmpty('emailMissing'),
  v.maxLength(254, 'emailInvalid'),
  v.regex(/^[^çğıöşü]*$/, 'emailLetters'),
  v.rfcEmail('emailInvalid'),
  v.regex(/\.[^.@]{2,}$/, 'emailInvalid'),
);

const TypedPasswordSchema = v.pipe(
  v.string(),
  // Keyboards differ in whether ü is one character or two.
  v.normalize('NFC'),
  v.nonEmpty('passwordMissing'),
  v.maxLength(LIMITS.fieldCharacters, 'passwordLong'),
);

const NewPasswordSchema = v.pipe(
  TypedPasswordSchema,
  v.minLength(MIN_PASSWORD_LENGTH, 'passwordShort'),
);

const timeZone = v.optional(TimeZoneSchema, 'Europe/Istanbul');

export const CredentialsSchema = v.object({
  email: EmailSchema,
  password: TypedPasswordSchema,
});
export type Credentials = v.InferOutput<typeof CredentialsSchema>;

export const RegistrationSchema = v.object({
  email: EmailSchema,
  password: NewPasswordSchema,
  timeZone,
});
export type Registration = v.InferOutput<typeof RegistrationSchema>;

export const ResetRequestSchema = v.object({
  email: EmailSchema,
  language: LanguageSchema,
});
export type ResetRequest = v.InferOutput<typeof ResetRequestSchema>;

export const PasswordResetSchema = v.object({
  email: EmailSchema,
  code: v.pipe(
    v.string(),
    v.transform(text => text.replace(/\D/g, '')),
    v.length(RESET_CODE_LENGTH, 'codeLength'),
  ),
  password: NewPasswordSchema,
});
export type PasswordReset = v.InferOutput<typeof PasswordResetSchema>;

export const PasswordChangeSchema = v.object({
  currentPassword: TypedPasswordSchema,
  password: NewPasswordSchema,
});
export type PasswordChange = v.InferOutput<typeof PasswordChangeSchema>;

/** What the server hands out for one try at signing in with Apple. */
export const AppleChallengeSchema = v.object({
  /** Raw. The identity token carries its SHA-256, in hex. */
  nonce: v.string(),
  state: v.string(),
  /** For the web and Android; null where the server has no Services ID. */
  web: v.nullable(
    v.object({
      authorizeUrl: v.string(),
      clientId: v.string(),
      redirectUri: v.string(),
    }),
  ),
});

export const AppleProofSchema = v.object({
  identityToken: v.string(),
  authorizationCode: v.string(),
  nonce: v.string(),
  timeZone,
});
export type AppleProof = v.InferOutput<typeof AppleProofSchema>;

/** What this server is set up for. */
export const AuthOptionsSchema = v.object({
  passwordReset: v.boolean(),
  apple: v.object({ native: v.boolean(), web: v.boolean() }),
  contactEmail: v.nullable(v.string()),
});
export type AuthOptions = v.InferOutput<typeof AuthOptionsSchema>;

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
