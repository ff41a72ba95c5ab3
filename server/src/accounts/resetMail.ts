import { RESET_CODE_MINUTES } from '../../../core/schemas/account.schema';
import type { Language } from '../../../core/schemas/basics.schema';

const WORDS: Record<
  Language,
  Record<'subject' | 'before' | 'after', string>
> = {
  tr: {
    subject: 'Denk şifre yenileme kodunuz',
    before: 'Yeni şifrenizi belirlemek için bu kodu Denk’e yazın:',
    after: `Kod ${RESET_CODE_MINUTES} dakika geçerlidir ve bir kez kullanılır. Kimseyle paylaşmayın.\nKodu siz istemediyseniz bir şey yapmanız gerekmez; şifreniz değişmedi.`,
  },
  en: {
    subject: 'Your code for a new Denk password',
    before: 'Enter this code in Denk to set a new password:',
    after: `It works once, for ${RESET_CODE_MINUTES} minutes. Do not share it with anyone.\nIf you did not ask for it, you need do nothing: your password has not changed.`,
  },
};

export function resetMail(
  code: string,
  language: Language,
): { subject: string; text: string } {
  const { subject, before, after } = WORDS[language];
  const inFours = code.replace(/\d{4}(?=\d)/g, '$& ');
  return { subject, text: [before, inFours, after].join('\n\n') };
}
