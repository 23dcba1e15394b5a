export function useUnreadCounts(): { letters: number; messages: number } {
  return { letters: 0, messages: 0 };
}
