import { openQuestion } from './open-question';
import type { Question } from './question';

/** `Alert.alert` does nothing in a browser, so `QuestionHost` draws the question. */
export function confirm(question: Question): Promise<boolean> {
  openQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      openQuestion.setState(null, true);
      resolve(confirmed);
    };
    openQuestion.setState({ ...question, answer }, true);
  });
}
