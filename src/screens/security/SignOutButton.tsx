export function SignOutButton(): null {
  return null;
}
