import { SIGN_IN_LIMITS } from '@buddy/core';
import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface CodeMail {
  email: string;
  code: string;
  language: 'en' | 'ja';
}

export type CodeSender = (mail: CodeMail) => Promise<void>;

const SMTP_TIMEOUT_MS = 10_000;

function compose({ code, language }: CodeMail): { subject: string; text: string } {
  const minutes = SIGN_IN_LIMITS.codeMinutes;
  return {
    en: {
      subject: `${code} is your Dog Walking Buddy code`,
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${minutes} minutes. If you did not ask for it, you can ignore this email.\n`,
    },
    ja: {
      subject: `Dog Walking Buddy の確認コード：${code}`,
      text: `確認コードは ${code} です。\n\n${minutes}分以内に1回だけ使えます。お心当たりがない場合は、このメールを破棄してください。\n`,
    },
  }[language];
}

/** Sends codes by SMTP, or prints them when no mail server is set. */
export function createCodeSender({ SMTP_URL, MAIL_FROM }: Settings): CodeSender {
  if (!SMTP_URL) return async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`);

  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (mail) =>
    void (await transport.sendMail({ from: MAIL_FROM, to: mail.email, ...compose(mail) }));
}
