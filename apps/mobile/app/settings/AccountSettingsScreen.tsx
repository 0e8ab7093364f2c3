export function AccountSettingsScreen(): null {
  return null;
}
