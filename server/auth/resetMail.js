import { hostname } from 'node:os';
import { createTransport } from 'nodemailer';
import { t } from '../../i18n.js';
import { RESET_CODE_MINUTES } from './resetCodes.js';

// Most mail services accept only the address that signs in to them as the sender.
function defaultSender(smtpUrl) {
  const login = decodeURIComponent(new URL(smtpUrl).username);
  return login.includes('@') ? login : `no-reply@${hostname()}`;
}

/** Returns `send(email, code)`, which resolves once the owner's SMTP server has taken the mail. */
export function createResetMailer({ smtpUrl, mailFrom = defaultSender(smtpUrl) }) {
  const transport = createTransport(smtpUrl);
  return (email, code) =>
    transport.sendMail({
      from: mailFrom,
      // As an object, so that a comma in the address does not start a second one.
      to: { name: '', address: email },
      subject: t('Your Colour Companion reset code'),
      text: [
        t('Enter this code in the app to choose a new password:'),
        code,
        t('It works once, for {{minutes}} minutes.', { minutes: RESET_CODE_MINUTES }),
        t('If you did not ask for it, ignore this message. Your password stays as it is.')
      ].join('\n\n')
    });
}
