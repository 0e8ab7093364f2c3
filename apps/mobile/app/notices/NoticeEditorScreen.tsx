export function NoticeEditorScreen(): null {
  return null;
}
