export function MailSection(): null {
  return null;
}
