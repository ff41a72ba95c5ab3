export const CODE_ENTRY_PATH = '/app/code';

/** The code goes in the fragment, which a browser sends to no server, so it is in no log. */
export function invitationLink(webAddress: string, code: string): string {
  return `${webAddress}${CODE_ENTRY_PATH}#${code}`;
}
