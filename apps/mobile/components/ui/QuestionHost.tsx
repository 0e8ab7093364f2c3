/** Phones ask in the system's own alert. */
export function QuestionHost(): null {
  return null;
}
