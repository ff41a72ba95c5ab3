export type UserRow = {
  id: string;
  email: string | null;
  password_hash: string | null;
  apple_sub: string | null;
  created_at: Date;
};

export type AccountTables = {
  users: UserRow;
  sessions: { token_hash: Buffer; user_id: string; last_used_at: Date };
  password_resets: {
    user_id: string;
    code_hash: string;
    expires_at: Date;
  };
  apple_challenges: {
    nonce_hash: Buffer;
    state_hash: Buffer;
    expires_at: Date;
  };
  apple_grants: { user_id: string; client_id: string; sealed_token: string };
  tries: {
    subject_hash: Buffer;
    scope: string;
    count: number;
    expires_at: Date;
  };
};
