import { LIMITS } from '../../common/limits.js';

interface ResetEmailTexts {
  subject: string;
  instruction: string;
  expiry: string;
  disclaimer: string;
}

const ENGLISH_TEXTS: ResetEmailTexts = {
  subject: 'Your Deskleaf code',
  instruction: 'Enter this code in Deskleaf to choose a new password:',
  expiry: `It works once, within ${LIMITS.emailedCodeExpiryMin} minutes.`,
  disclaimer: 'If you did not ask for it, ignore this email. Your password stays the same.',
};

const ITALIAN_TEXTS: ResetEmailTexts = {
  subject: 'Il tuo codice Deskleaf',
  instruction: 'Inserisci questo codice in Deskleaf per scegliere una nuova password:',
  expiry: `Funziona una sola volta, entro ${LIMITS.emailedCodeExpiryMin} minuti.`,
  disclaimer: 'Se non lo hai chiesto tu, ignora questa email. La tua password resta la stessa.',
};

const TEXTS_BY_LANGUAGE = new Map([
  ['en', ENGLISH_TEXTS],
  ['it', ITALIAN_TEXTS],
]);

/** The text omits the display name, which whoever signed up with the address chose. */
export function createResetEmail(code: string, language = 'en') {
  const { subject, instruction, expiry, disclaimer } =
    TEXTS_BY_LANGUAGE.get(language) ?? ENGLISH_TEXTS;
  return { subject, text: [instruction, code, expiry, disclaimer].join('\n\n') };
}
