import type { MailMessage } from '../mail/mailer';

interface NoticeDetails {
  email: string;
  preferredName: string;
  deviceName: string;
  registeredAt: Date;
  timeZone: string;
}

export function createNewDeviceNotice(details: NoticeDetails): MailMessage {
  const time = new Intl.DateTimeFormat('en-AU', {
    timeZone: details.timeZone,
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  }).format(details.registeredAt);
  const paragraphs = [
    `Hello ${details.preferredName},`,
    'Your customer reference number and online services password were used to set up Bluewren.',
    `Phone: ${details.deviceName}\nTime: ${time}`,
    'If this was you, there is nothing to do.',
    'If it was not you, change your online services password and contact the agency. ' +
      'Then open Bluewren, go to Menu, Security, Signed-in phones, and sign that phone out.',
    'We will never ask for your password or PIN by email.',
  ];
  return {
    to: details.email,
    subject: 'Bluewren was set up on a new phone',
    text: paragraphs.join('\n\n'),
  };
}
